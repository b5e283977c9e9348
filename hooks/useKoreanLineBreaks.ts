import { Children, cloneElement, isValidElement, type ReactNode, useState } from "react";
import { Platform, type TextProps } from "react-native";
import { insertWordJoiners } from "@/lib/i18n/word-joiners";

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) => (isValidElement<TextProps>(child) ? getPlainText(child.props.children) : child))
    .join("");
}

function joinWords(children: ReactNode): ReactNode {
  return Children.map(children, (child) => {
    if (typeof child === "string") return insertWordJoiners(child);
    if (!isValidElement<TextProps>(child)) return child;
    return cloneElement(child, undefined, joinWords(child.props.children));
  });
}

/**
 * Returns the props that make Korean wrap at spaces. Android has no such setting, so text that
 * wraps there gets word joiners, and a label without them. Selectable text stays copyable as is.
 */
export function useKoreanLineBreaks(props: TextProps): TextProps {
  const [isMultiline, setIsMultiline] = useState(false);
  if (Platform.OS === "ios") return { lineBreakStrategyIOS: "hangul-word" };
  if (props.selectable || props.numberOfLines === 1) return {};

  const text = getPlainText(props.children);
  if (insertWordJoiners(text) === text) return {};
  return {
    onTextLayout(event) {
      setIsMultiline(event.nativeEvent.lines.length > 1);
      props.onTextLayout?.(event);
    },
    ...(isMultiline && {
      children: joinWords(props.children),
      "aria-label": props["aria-label"] ?? text,
    }),
  };
}
