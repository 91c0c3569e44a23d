import { useTranslation } from "react-i18next";

import { Footnote } from "../components/card/Footnote";
import { SectionHeader } from "../components/card/SectionHeader";
import { ErrorState } from "../components/feedback/ErrorState";
import { Screen } from "../components/screen/Screen";
import { ScreenHeader } from "../components/screen/ScreenHeader";
import { ScreenScrollView } from "../components/screen/ScreenScrollView";
import { PinButton } from "../components/widget-setup/PinButton";
import { SetupSteps } from "../components/widget-setup/SetupSteps";
import { WidgetPreview } from "../components/widget-setup/WidgetPreview";
import { RANDOM_WIDGET_INTERVAL_HOURS } from "../contract/limits";
import { useServices } from "../hooks/useServices";
import { useWidgetPreviews } from "../hooks/useWidgetPreviews";

export default function WidgetsRoute() {
  const { t } = useTranslation("widgets");
  const { widgetGateway } = useServices();
  const { day, random, error, retry } = useWidgetPreviews();
  return (
    <Screen documentTitle={t("title")}>
      <ScreenHeader hasBackButton title={t("title")} />
      <ScreenScrollView>
        {error && <ErrorState error={error} onRetry={retry} />}
        <SectionHeader title={t("day.title")} />
        <WidgetPreview size="medium" {...day} />
        <PinButton kind="day" />
        <SectionHeader title={t("randomSection", { hours: RANDOM_WIDGET_INTERVAL_HOURS })} />
        <WidgetPreview size="small" {...random} />
        <PinButton kind="random" />
        <SectionHeader title={t("howToAdd")} />
        <SetupSteps />
        <Footnote text={widgetGateway ? t("sizes") : `${t("phoneOnly")} ${t("sizes")}`} />
      </ScreenScrollView>
    </Screen>
  );
}
