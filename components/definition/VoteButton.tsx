import { Platform, StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { RADIUS } from "../../constants/layout";
import { useConnectionStore } from "../../stores/connection-store";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";

const PULSE_SCALE = 1.3;
const PULSE_TIMING = { duration: 110 };

type VoteButtonProps = {
  icon: "voteUp" | "voteDown";
  label: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function VoteButton({ icon, label, isSelected, isDisabled, onPress }: VoteButtonProps) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  // React Native has no pressed state, and ARIA allows no selected state on a button.
  const stateProps =
    Platform.OS === "web" ? { "aria-pressed": isSelected } : { "aria-selected": isSelected };

  function handlePress() {
    scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    onPress();
  }

  return (
    <Touchable
      role="button"
      aria-label={label}
      {...stateProps}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, isOffline && styles.offline]}
    >
      <Animated.View style={pulseStyle}>
        <Icon
          name={isSelected ? `${icon}Filled` : icon}
          color={isSelected ? "accent" : "muted"}
          size={20}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: RADIUS.pill },
  // Dimmed but still pressable, so that a press can show the offline toast.
  offline: { opacity: 0.45 },
});
