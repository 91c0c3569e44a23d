import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import noop from "lodash/noop";
import { Platform } from "react-native";

export function playSelectionHaptic(): void {
  // On Android, impactAsync runs the motor directly and ignores the touch feedback setting.
  const feedback =
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : impactAsync(ImpactFeedbackStyle.Light);
  // A device without a vibration motor rejects the call, which needs no handling.
  feedback.catch(noop);
}
