import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import type { Definition } from "../../contract/definitions";
import { runAsMember } from "../../stores/member-actions";
import { showToast } from "../../stores/toast-store";
import { IconButton } from "../button/IconButton";
import { FlagSheet } from "./FlagSheet";

export function FlagButton({ definition }: { definition: Definition }) {
  const { t } = useTranslation("word");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isFlaggedByMe } = definition;

  function openSheet() {
    if (isFlaggedByMe) {
      showToast(t("flag.alreadySent"));
    } else {
      runAsMember(() => setIsSheetOpen(true));
    }
  }

  return (
    <>
      <IconButton
        icon={isFlaggedByMe ? "flagFilled" : "flag"}
        label={t(isFlaggedByMe ? "flag.flagged" : "flag.open")}
        color={isFlaggedByMe ? "negative" : "muted"}
        size={20}
        onPress={openSheet}
        style={styles.button}
      />
      {isSheetOpen && <FlagSheet definition={definition} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.medium, marginLeft: -SPACING.tiny },
});
