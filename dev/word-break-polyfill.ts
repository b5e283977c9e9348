import { Children, type ReactNode } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

const KEEP_WORDS_STYLE = { wordBreak: "keep-all" } as TextStyle;
// keep-all would also prevent Japanese and Chinese from wrapping.
const UNSPACED_SCRIPT_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff]/;

function shouldKeepWords({ onTextLayout, children }: TextProps): boolean {
  const text = Children.toArray(children).join("");
  return onTextLayout !== undefined && !UNSPACED_SCRIPT_PATTERN.test(text);
}

/**
 * Wraps Korean at spaces, as a phone does. `useKoreanLineBreaks` sets `onTextLayout` on Korean
 * text, and react-native-web never calls it.
 */
export function installWordBreakPolyfill(): void {
  const component = Text as unknown as { render: (props: TextProps, ref: unknown) => ReactNode };
  const { render } = component;
  component.render = (props, ref) =>
    render(
      shouldKeepWords(props) ? { ...props, style: [props.style, KEEP_WORDS_STYLE] } : props,
      ref,
    );
}
