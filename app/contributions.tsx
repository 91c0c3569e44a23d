import { useTranslation } from "react-i18next";

import { RoleGuard } from "../components/account/RoleGuard";
import { ContributionList } from "../components/contributions/ContributionList";
import { Screen } from "../components/screen/Screen";
import { ScreenHeader } from "../components/screen/ScreenHeader";

export default function ContributionsRoute() {
  const { t } = useTranslation("contributions");
  return (
    <Screen documentTitle={t("title")}>
      <ScreenHeader hasBackButton title={t("title")} />
      <RoleGuard requiredRole="member">
        <ContributionList />
      </RoleGuard>
    </Screen>
  );
}
