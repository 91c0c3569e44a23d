import { useTranslation } from "react-i18next";

import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("tabs.settings")} />
    </Screen>
  );
}
