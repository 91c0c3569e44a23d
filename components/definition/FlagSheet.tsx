import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { FLAG_REASONS, type Definition, type FlagReason } from "../../contract/definitions";
import { useFlagDefinition } from "../../hooks/useFlagDefinition";
import { playSelectionHaptic } from "../../services/haptics";
import { Button } from "../button/Button";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { Sheet } from "../sheet/Sheet";
import { AppText } from "../text/AppText";

type FlagSheetProps = { definition: Definition; onClose: () => void };

export function FlagSheet({ definition, onClose }: FlagSheetProps) {
  const { t } = useTranslation("word", { keyPrefix: "flag" });
  const flagDefinition = useFlagDefinition(definition.id);
  const [selectedReason, setSelectedReason] = useState<FlagReason | null>(null);

  function selectReason(reason: FlagReason) {
    playSelectionHaptic();
    setSelectedReason(reason);
  }

  function submitFlag() {
    if (selectedReason) {
      flagDefinition(selectedReason);
      onClose();
    }
  }

  return (
    <Sheet title={t("question")} onClose={onClose}>
      <AppText isPortuguese variant="example" color="muted" numberOfLines={3}>
        {definition.text}
      </AppText>
      <View role="radiogroup" aria-label={t("question")}>
        {FLAG_REASONS.map((reason) => {
          const isSelected = reason === selectedReason;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectReason(reason)}
              style={styles.option}
            >
              <Icon
                name={isSelected ? "radioChecked" : "radio"}
                color={isSelected ? "accent" : "muted"}
              />
              <AppText style={styles.optionLabel}>{t(`reasons.${reason}`)}</AppText>
            </Touchable>
          );
        })}
      </View>
      <Button label={t("submit")} disabled={selectedReason === null} onPress={submitFlag} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: "row", alignItems: "center", gap: SPACING.medium },
  optionLabel: { flex: 1 },
});
