import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ModerationItem } from "../../contract/moderation";
import { useModerationDecision } from "../../hooks/useModeration";
import { Button } from "../button/Button";

const ACTIONS = ["hide", "reject", "publish"] as const;

type DecisionButtonsProps = { item: ModerationItem; correctedLemma: string | undefined };

export function DecisionButtons({ item, correctedLemma }: DecisionButtonsProps) {
  const { t } = useTranslation("moderation");
  const { sendDecision, actionInFlight } = useModerationDecision(item, correctedLemma);
  const visibleActions = actionInFlight ? [actionInFlight] : ACTIONS;
  return (
    <View style={styles.row}>
      {visibleActions.map((action) => (
        <Button
          key={action}
          variant={action === "publish" ? "filled" : "onCard"}
          label={t(`actions.${action}`)}
          isBusy={action === actionInFlight}
          onPress={() => sendDecision(action)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: 6 },
});
