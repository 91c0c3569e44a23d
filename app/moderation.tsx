import { useTranslation } from "react-i18next";

import { RoleGuard } from "../components/account/RoleGuard";
import { ModerationQueue } from "../components/moderation/ModerationQueue";
import { Screen } from "../components/screen/Screen";
import { ScreenHeader } from "../components/screen/ScreenHeader";

export default function ModerationRoute() {
  const { t } = useTranslation("moderation");
  return (
    <Screen documentTitle={t("title")}>
      <ScreenHeader hasBackButton title={t("title")} />
      <RoleGuard requiredRole="moderator">
        <ModerationQueue />
      </RoleGuard>
    </Screen>
  );
}
