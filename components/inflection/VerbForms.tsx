import compact from "lodash/compact";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { RADIUS } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { AppText } from "../text/AppText";
import type { TableCell } from "./conjugation-table";

export const IRREGULAR_MARK = "*";
const MISSING_MARK = "—";

/** The forms of one cell. `prefix` precedes each, as "não" does in the negative imperative. */
export function VerbForms({ cell, prefix = "" }: { cell: TableCell; prefix?: string }) {
  const { t } = useTranslation("morphology");
  const colors = useColors();
  const { forms, isSearched } = cell;
  if (forms.length === 0) {
    return (
      <AppText color="muted" accessibilityHint={t("missingForm")}>
        {MISSING_MARK}
      </AppText>
    );
  }
  return (
    <View
      testID={isSearched ? "searched-form" : undefined}
      style={[styles.forms, isSearched && { backgroundColor: colors.accent }]}
    >
      {forms.map(({ form, endingStart, isIrregular }) => (
        <AppText
          key={form}
          isPortuguese
          color={isSearched ? "onAccent" : "ink"}
          accessibilityHint={compact([
            isSearched && t("searchedForm"),
            isIrregular && t("irregularForm"),
          ]).join(", ")}
        >
          {prefix + form.slice(0, endingStart)}
          <Text style={!isSearched && { color: colors.accent }}>{form.slice(endingStart)}</Text>
          {isIrregular && IRREGULAR_MARK}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  forms: {
    flexShrink: 1,
    alignSelf: "flex-start",
    marginHorizontal: -6,
    paddingHorizontal: 6,
    borderRadius: RADIUS.tile,
  },
});
