import { useTranslation } from "react-i18next";

import { Footnote } from "../components/card/Footnote";
import { SectionHeader } from "../components/card/SectionHeader";
import { Screen } from "../components/screen/Screen";
import { ScreenHeader } from "../components/screen/ScreenHeader";
import { ScreenScrollView } from "../components/screen/ScreenScrollView";
import { SetupSteps } from "../components/widget-setup/SetupSteps";
import { WidgetSection } from "../components/widget-setup/WidgetSection";
import { useServices } from "../hooks/useServices";

export default function WidgetsRoute() {
  const { t } = useTranslation("widgets");
  const { widgetGateway } = useServices();
  return (
    <Screen documentTitle={t("title")}>
      <ScreenHeader hasBackButton title={t("title")} />
      <ScreenScrollView>
        {!widgetGateway && <Footnote text={t("phoneOnly")} />}
        <WidgetSection title={t("day.title")} kind="day" size="medium" />
        <WidgetSection title={t("randomSection")} kind="random" size="small" />
        <SectionHeader title={t("howToAdd")} />
        <SetupSteps />
        <Footnote text={t("sizes")} />
      </ScreenScrollView>
    </Screen>
  );
}
