import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  useWindowDimensions,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { TYPOGRAPHY, type TextVariant } from "../../constants/typography";
import { useColors } from "../../hooks/useColors";

/** Announces its placeholder children as one loading element. */
export function SkeletonGroup({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={style}>
      {children}
    </View>
  );
}

/** A placeholder with the exact height of one line of `variant`, so loaded text causes no jump. */
export function SkeletonLine({ variant, width }: { variant: TextVariant; width: DimensionValue }) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const lineHeight = TYPOGRAPHY[variant].lineHeight * fontScale;
  return (
    <View
      style={{
        width,
        height: lineHeight * 0.6,
        marginVertical: lineHeight * 0.2,
        borderRadius: 6,
        opacity: 0.6,
        backgroundColor: colors.hairline,
      }}
    />
  );
}
