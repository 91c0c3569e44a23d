import { useTranslation } from "react-i18next";

import { LatestList } from "../components/home/LatestList";
import { Screen } from "../components/screen/Screen";
import { ScreenHeader } from "../components/screen/ScreenHeader";

export default function LatestRoute() {
  const { t } = useTranslation("home");
  return (
    <Screen documentTitle={t("latestWords")}>
      <ScreenHeader hasBackButton title={t("latestWords")} />
      <LatestList />
    </Screen>
  );
}
