import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible";

/** Returns the ref of a list that scrolls to its search field, at the top, when the keyboard opens. */
export function useSearchListRef<Item>(): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  useEffect(() => {
    if (isKeyboardVisible) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isKeyboardVisible]);
  return listRef;
}
