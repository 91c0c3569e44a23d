import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../constants/layout";
import type { Definition } from "../../contract/definitions";
import { useColors } from "../../hooks/useColors";
import { useVote } from "../../hooks/useVote";
import { AppText } from "../text/AppText";
import { VoteButton } from "./VoteButton";

type VoteControlProps = { definition: Definition; isDisabled: boolean };

export function VoteControl({ definition, isDisabled }: VoteControlProps) {
  const { t } = useTranslation("word");
  const colors = useColors();
  const { score, myVote, toggleVote } = useVote(definition);
  return (
    <View style={[styles.control, { backgroundColor: colors.page }]}>
      <VoteButton
        icon="voteUp"
        label={t("vote.up")}
        isSelected={myVote === 1}
        isDisabled={isDisabled}
        onPress={() => toggleVote(1)}
      />
      <AppText
        testID="score"
        accessibilityLiveRegion="polite"
        font={myVote === null ? "regular" : "semibold"}
        color={myVote === null ? "muted" : "accent"}
        style={styles.score}
      >
        {score}
      </AppText>
      <VoteButton
        icon="voteDown"
        label={t("vote.down")}
        isSelected={myVote === -1}
        isDisabled={isDisabled}
        onPress={() => toggleVote(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.pill },
  // The minimum width keeps the buttons still when a minus sign or a second digit appears.
  score: { minWidth: 20, textAlign: "center", fontVariant: ["tabular-nums"] },
});
