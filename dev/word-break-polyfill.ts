import type { ReactNode } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

const KEEP_WORDS_STYLE = { wordBreak: "keep-all" } as TextStyle;

/**
 * Wraps Korean at spaces, as a phone does. `useKoreanLineBreaks` sets `onTextLayout` on Korean
 * text, and react-native-web never calls it.
 */
export function installWordBreakPolyfill(): void {
  const component = Text as unknown as { render: (props: TextProps, ref: unknown) => ReactNode };
  const { render } = component;
  component.render = (props, ref) =>
    render(props.onTextLayout ? { ...props, style: [props.style, KEEP_WORDS_STYLE] } : props, ref);
}
