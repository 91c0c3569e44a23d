import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { Definition } from "../../contract/definitions";
import { useCurrentUserId } from "../../hooks/useCurrentUser";
import { describeAuthor } from "../../locales/describe-author";
import { openWord } from "../../services/navigation";
import { Card } from "../card/Card";
import { AppText } from "../text/AppText";
import { DefinitionContent } from "./DefinitionContent";
import { FlagButton } from "./FlagButton";
import { ReferencedWord } from "./ReferencedWord";
import { VoteControl } from "./VoteControl";

type DefinitionCardProps = {
  definition: Definition;
  exampleForms: string[];
  hasClassBadge: boolean;
  isLeader?: boolean;
};

// Memoized because each confirmed vote replaces the entry.
export const DefinitionCard = memo(function DefinitionCard({
  isLeader = false,
  ...contentProps
}: DefinitionCardProps) {
  const { t } = useTranslation("word");
  const userId = useCurrentUserId();
  const { definition } = contentProps;
  const isOwn = userId !== null && definition.authorId === userId;
  const isPending = definition.status === "pending";
  const leaderBadge = isLeader ? t("definitions.leader") : undefined;
  return (
    <Card role="article" style={styles.card}>
      <DefinitionContent
        {...contentProps}
        statusBadge={isPending ? t("definitions.pending") : leaderBadge}
        onPressWord={openWord}
      />
      {definition.reference && <ReferencedWord word={definition.reference} />}
      <View style={styles.footer}>
        <VoteControl definition={definition} isDisabled={isOwn} />
        <View style={styles.attribution}>
          <AppText variant="note" color="muted" style={styles.author}>
            {describeAuthor(t, definition)}
          </AppText>
          {!isOwn && <FlagButton definition={definition} />}
        </View>
      </View>
      {isOwn && (
        <AppText variant="note" color="muted">
          {t("vote.ownDefinition")}
          {isPending && ` ${t("definitions.pendingHint")}`}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.medium },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.small,
  },
  attribution: { flexGrow: 1, flexBasis: 120, flexDirection: "row", alignItems: "center" },
  author: { flex: 1, textAlign: "right" },
});
