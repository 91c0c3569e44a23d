import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function playSelectionHaptic(): void {
  // A device without a vibration motor rejects the call, which needs no handling.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
