import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { User } from "../../contract/accounts";
import { useModerationQueue } from "../../hooks/useModeration";
import { RowGroup } from "../card/RowGroup";
import { ProfileRow } from "./ProfileRow";
import { SettingsRow } from "./SettingsRow";

function ModerationRow() {
  const { t } = useTranslation("moderation");
  const firstPage = useModerationQueue("pending").data?.pages[0];
  const itemCount = firstPage ? firstPage.pendingCount + firstPage.flaggedCount : 0;
  return (
    <SettingsRow
      icon="moderation"
      label={t("title")}
      value={itemCount > 0 ? t("queueSize", { count: itemCount }) : undefined}
      onPress={() => router.navigate("/moderation")}
    />
  );
}

export function MemberSection({ user }: { user: User }) {
  const { t } = useTranslation("contributions");
  return (
    <RowGroup>
      <ProfileRow user={user} />
      <SettingsRow
        icon="contributions"
        label={t("title")}
        onPress={() => router.navigate("/contributions")}
      />
      {user.role === "moderator" && <ModerationRow />}
    </RowGroup>
  );
}
