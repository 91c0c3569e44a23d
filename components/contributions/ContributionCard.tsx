import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { Definition } from "../../contract/definitions";
import { formatAge } from "../../locales/format-age";
import { runAsMember } from "../../stores/member-actions";
import { IconButton } from "../button/IconButton";
import { AppText } from "../text/AppText";
import { DeleteDefinitionSheet } from "./DeleteDefinitionSheet";
import { StatusBadge } from "./StatusBadge";
import { SubmissionCard } from "./SubmissionCard";

function openEditor({ id, wordId }: Definition): void {
  router.navigate({ pathname: "/definition", params: { wordId, definitionId: id } });
}

export function ContributionCard({ definition }: { definition: Definition }) {
  const { t } = useTranslation("contributions");
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { status, score, createdAt } = definition;
  const statusNote =
    status === "published" ? t("score", { count: score }) : t(`statusNotes.${status}`);
  return (
    <SubmissionCard definition={definition} badges={<StatusBadge status={status} />}>
      <View style={styles.footer}>
        <AppText variant="note" color="muted" style={styles.note}>
          {formatAge(createdAt)} · {statusNote}
        </AppText>
        {status === "pending" && (
          <IconButton
            icon="edit"
            color="accent"
            label={t("edit")}
            onPress={() => runAsMember(() => openEditor(definition))}
          />
        )}
        <IconButton
          icon="delete"
          color="muted"
          label={t("delete")}
          onPress={() => runAsMember(() => setIsConfirmingDeletion(true))}
        />
      </View>
      {isConfirmingDeletion && (
        <DeleteDefinitionSheet
          definition={definition}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </SubmissionCard>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the icons, rather than their targets, with the card's padding.
  footer: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -SPACING.small,
    marginRight: -SPACING.medium,
  },
  note: { flex: 1, paddingVertical: SPACING.small },
});
