import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { RowGroup } from "../../components/card/RowGroup";
import { SectionHeader } from "../../components/card/SectionHeader";
import { ReminderSection } from "../../components/reminder/ReminderSection";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScreenScrollView } from "../../components/screen/ScreenScrollView";
import { AboutSection } from "../../components/settings/AboutSection";
import { AccountSection } from "../../components/settings/AccountSection";
import { LanguageSection } from "../../components/settings/LanguageSection";
import { MemberSection } from "../../components/settings/MemberSection";
import { SettingsRow } from "../../components/settings/SettingsRow";
import { SignInCard } from "../../components/settings/SignInCard";
import { useCurrentUser } from "../../hooks/useCurrentUser";

export default function SettingsRoute() {
  const { t } = useTranslation(["settings", "common"]);
  const user = useCurrentUser();
  return (
    <Screen documentTitle={t("common:tabs.settings")}>
      <ScreenHeader title={t("common:tabs.settings")} />
      <ScreenScrollView>
        {user ? <MemberSection user={user} /> : <SignInCard />}
        <LanguageSection />
        <ReminderSection />
        <SectionHeader title={t("homeScreen")} />
        <RowGroup>
          <SettingsRow
            icon="widgets"
            label={t("widgets")}
            onPress={() => router.navigate("/widgets")}
          />
        </RowGroup>
        {user && <AccountSection />}
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
