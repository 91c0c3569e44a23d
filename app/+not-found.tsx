import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "../components/button/Button";
import { EmptyState } from "../components/feedback/EmptyState";
import { Screen } from "../components/screen/Screen";
import { ScreenHeader } from "../components/screen/ScreenHeader";
import { ScreenScrollView } from "../components/screen/ScreenScrollView";

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <Screen documentTitle={t("notFound.title")}>
      <ScreenHeader hasBackButton title={t("notFound.title")} />
      <ScreenScrollView>
        <EmptyState icon="search" message={t("notFound.message")}>
          <Button label={t("notFound.goHome")} onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
