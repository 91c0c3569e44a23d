import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DeleteAccountSheet } from "../account/DeleteAccountSheet";
import { SignOutSheet } from "../account/SignOutSheet";
import { RowGroup } from "../card/RowGroup";
import { SectionHeader } from "../card/SectionHeader";
import { SettingsRow } from "./SettingsRow";

export function AccountSection() {
  const { t } = useTranslation("account");
  const [openSheet, setOpenSheet] = useState<"signOut" | "deletion" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SectionHeader title={t("title")} />
      <RowGroup>
        <SettingsRow
          icon="signOut"
          label={t("signOut.title")}
          onPress={() => setOpenSheet("signOut")}
        />
        <SettingsRow
          isDestructive
          icon="delete"
          label={t("deletion.title")}
          onPress={() => setOpenSheet("deletion")}
        />
      </RowGroup>
      {openSheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
      {openSheet === "deletion" && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
