import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { mergeClasses } from "@/lib/class-names";

interface CarouselProps {
  children: ReactNode;
  className?: string;
}

/** A horizontally scrolling row that extends through its parent's 16 pt gutters. */
export function Carousel({ children, className }: CarouselProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName={mergeClasses("gap-3 px-4", className)}
    >
      {children}
    </ScrollView>
  );
}
