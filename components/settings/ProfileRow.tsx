import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { User } from "../../contract/accounts";
import { DisplayNameForm } from "../account/DisplayNameForm";
import { IconButton } from "../button/IconButton";
import { TextButton } from "../button/TextButton";
import { Sheet } from "../sheet/Sheet";
import { AppText } from "../text/AppText";

export function ProfileRow({ user }: { user: User }) {
  const { t } = useTranslation("account");
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = () => setIsEditing(true);
  const closeEditor = () => setIsEditing(false);
  return (
    <View style={styles.row}>
      <View style={styles.identity}>
        <AppText variant="cardTitle">{user.displayName}</AppText>
        <AppText variant="gloss" color="muted">
          {user.email}
        </AppText>
        {user.hasDefaultName && (
          <TextButton label={t("name.choose")} onPress={openEditor} style={styles.invitation} />
        )}
      </View>
      {!user.hasDefaultName && (
        <IconButton
          icon="edit"
          color="accent"
          label={t("name.title")}
          onPress={openEditor}
          style={styles.editButton}
        />
      )}
      {isEditing && (
        <Sheet title={t("name.title")} onClose={closeEditor}>
          <DisplayNameForm
            initialName={user.hasDefaultName ? "" : user.displayName}
            surface="card"
            onSaved={closeEditor}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.large },
  identity: { flex: 1 },
  invitation: { marginBottom: -SPACING.medium },
  editButton: { marginRight: -SPACING.medium },
});
