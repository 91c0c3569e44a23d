import { Text } from "react-native";

import { FONTS } from "../../constants/typography";
import { useColors } from "../../hooks/useColors";
import { AppText, type AppTextProps } from "./AppText";
import { splitByRanges, type TextRange } from "./text-ranges";

type HighlightedTextProps = Omit<AppTextProps, "children"> & { text: string; ranges: TextRange[] };

/** Portuguese text whose `ranges` are set in semibold. */
export function HighlightedText({ text, ranges, ...textProps }: HighlightedTextProps) {
  const colors = useColors();
  const fontFamily = textProps.variant === "example" ? FONTS.semiboldItalic : FONTS.semibold;
  return (
    <AppText isPortuguese {...textProps}>
      {splitByRanges(text, ranges).map((segment, index) =>
        segment.isInRange ? (
          <Text key={index} style={{ fontFamily, color: colors.ink }}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
