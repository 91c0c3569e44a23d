import type { Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { MIN_TOUCH_SIZE } from "../../constants/layout";
import { KEYBOARD_ACTIVATION_PROPS } from "./keyboard-activation";

export type TouchableProps = Omit<PressableProps, "style" | "role"> & {
  ref?: Ref<View>;
  role: Role;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a 44-point target that dims when pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      {...KEYBOARD_ACTIVATION_PROPS}
      {...pressableProps}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
