import { Platform, Text, type TextProps } from "react-native";

import type { ColorName } from "../../constants/colors";
import { FONTS, TYPOGRAPHY, type TextVariant } from "../../constants/typography";
import { useColors } from "../../hooks/useColors";

/** Makes screen readers pronounce an element in Portuguese, whatever the interface language. */
export const PORTUGUESE_LANGUAGE_PROPS =
  Platform.OS === "web" ? { lang: "pt-BR" } : { accessibilityLanguage: "pt-BR" };

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  font?: keyof typeof FONTS;
  /** Set on dictionary content. */
  isPortuguese?: boolean;
};

export function AppText({
  variant = "body",
  color = "ink",
  font,
  isPortuguese,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      {...(isPortuguese && PORTUGUESE_LANGUAGE_PROPS)}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        font && { fontFamily: FONTS[font] },
        style,
      ]}
    />
  );
}
