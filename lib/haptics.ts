import * as Haptics from "expo-haptics";

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof EFFECTS;

export async function playHaptic(effect: HapticEffect): Promise<void> {
  try {
    await EFFECTS[effect]();
  } catch {
    // A device without a vibration motor rejects; the action that asked for feedback still succeeds.
  }
}
