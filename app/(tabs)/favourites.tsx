import { useTranslation } from "react-i18next";

import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";

export default function FavouritesRoute() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("tabs.favourites")} />
    </Screen>
  );
}
