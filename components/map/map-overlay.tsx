import { StyleSheet, View, type ViewProps } from "react-native";

const styles = StyleSheet.create({ overlay: { pointerEvents: "box-none" } });

/** A container over the map. Touches between its children reach the map. */
export function MapOverlay({ style, ...props }: ViewProps) {
  return <View style={[styles.overlay, style]} {...props} />;
}
