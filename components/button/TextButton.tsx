import type { ColorName } from "../../constants/colors";
import type { TextVariant } from "../../constants/typography";
import { AppText } from "../text/AppText";
import { Touchable, type TouchableProps } from "./Touchable";

type TextButtonProps = Omit<Partial<TouchableProps>, "children"> & {
  label: string;
  variant?: TextVariant;
  color?: ColorName;
};

export function TextButton({
  label,
  variant = "body",
  color = "accent",
  ...touchableProps
}: TextButtonProps) {
  return (
    <Touchable role="button" {...touchableProps}>
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
