import { StyleSheet } from "react-native";

import type { ColorName } from "../../constants/colors";
import { RADIUS } from "../../constants/layout";
import { Icon } from "../icon/Icon";
import type { IconName } from "../icon/icon-symbols";
import { Touchable, type TouchableProps } from "./Touchable";

type IconButtonProps = Omit<TouchableProps, "role" | "children"> & {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
};

export function IconButton({
  icon,
  label,
  color,
  size,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable role="button" aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: RADIUS.pill },
});
