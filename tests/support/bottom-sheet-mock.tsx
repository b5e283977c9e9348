import { useImperativeHandle, useState } from "react";
import { ScrollView, TextInput, View } from "react-native";

/** Unlike the library's own mock, renders `children` only between `present` and `dismiss`. */
export function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetBackdrop = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
