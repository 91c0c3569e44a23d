import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import type { WordClass } from "../../contract/grammar";
import type { ReverseFilters } from "../../hooks/useReverseSearch";
import { playSelectionHaptic } from "../../services/haptics";
import { Chip } from "../field/Chip";
import { ChipScrollView } from "../field/ChipScrollView";
import { InitialSheet } from "./InitialSheet";

const FILTER_CLASSES: WordClass[] = ["substantivo", "verbo", "adjetivo", "advérbio", "expressão"];

type ReverseFilterBarProps = {
  filters: ReverseFilters;
  onChange: (filters: ReverseFilters) => void;
};

export function ReverseFilterBar({ filters, onChange }: ReverseFilterBarProps) {
  const { t } = useTranslation(["search", "grammar"]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const letter = filters.initial?.toUpperCase();

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function updateFilters(changes: ReverseFilters) {
    playSelectionHaptic();
    setIsSheetOpen(false);
    onChange({ ...filters, ...changes });
  }

  return (
    <>
      <ChipScrollView role="group" label={t("reverse.filtersLabel")}>
        <Chip
          role="button"
          surface="page"
          label={letter ? t("reverse.selectedInitial", { letter }) : t("reverse.initialFilter")}
          isSelected={letter !== undefined}
          onPress={openSheet}
        />
        {FILTER_CLASSES.map((wordClass) => {
          const isSelected = wordClass === filters.class;
          return (
            <Chip
              key={wordClass}
              role="checkbox"
              surface="page"
              label={t(`grammar:classes.${wordClass}`)}
              aria-checked={isSelected}
              isSelected={isSelected}
              onPress={() => updateFilters({ class: isSelected ? undefined : wordClass })}
            />
          );
        })}
      </ChipScrollView>
      {isSheetOpen && (
        <InitialSheet
          initial={filters.initial}
          onSelect={(initial) => updateFilters({ initial })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
