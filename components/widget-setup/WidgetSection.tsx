import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { useWidgetPreview } from "../../hooks/useWidgetPreview";
import { getErrorMessage } from "../../services/api-errors";
import type { WidgetKind } from "../../widgets/kinds";
import { Footnote } from "../card/Footnote";
import { SectionHeader } from "../card/SectionHeader";
import { PinButton } from "./PinButton";
import { WidgetPreview, type WidgetSize } from "./WidgetPreview";

type WidgetSectionProps = { title: string; kind: WidgetKind; size: WidgetSize };

export function WidgetSection({ title, kind, size }: WidgetSectionProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { content, query } = useWidgetPreview(kind);
  const retryAction = { label: t("retry"), onPress: () => void query.refetch() };
  return (
    <>
      <SectionHeader title={title} action={query.isLoadingError ? retryAction : undefined} />
      <View style={[styles.wallpaper, { backgroundColor: colors.wallpaper }]}>
        <WidgetPreview content={content} size={size} isLoading={query.isPending} />
      </View>
      {query.isLoadingError && <Footnote text={getErrorMessage(query.error)} />}
      <PinButton kind={kind} />
    </>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: "center", padding: SPACING.margin, borderRadius: RADIUS.card },
});
