import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "../field/Chip";
import { Sheet } from "../sheet/Sheet";

const LETTERS = "abcdefghijklmnopqrstuvwxyz".split("");

type InitialSheetProps = {
  /** Undefined allows any first letter. */
  initial: string | undefined;
  onSelect: (initial: string | undefined) => void;
  onClose: () => void;
};

export function InitialSheet({ initial, onSelect, onClose }: InitialSheetProps) {
  const { t } = useTranslation("search", { keyPrefix: "reverse" });
  return (
    <Sheet title={t("initialFilter")} onClose={onClose}>
      <View role="radiogroup" aria-label={t("initialFilter")} style={styles.grid}>
        {[...LETTERS, undefined].map((letter) => {
          const label = letter?.toUpperCase() ?? t("anyInitial");
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              aria-checked={letter === initial}
              isSelected={letter === initial}
              onPress={() => onSelect(letter)}
              style={[styles.cell, letter === undefined && styles.wideCell]}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { minWidth: "20%", paddingHorizontal: 2 },
  wideCell: { flexGrow: 1 },
});
