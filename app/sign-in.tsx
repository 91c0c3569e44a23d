import { useTranslation } from "react-i18next";

import { Screen } from "../components/screen/Screen";
import { ScreenHeader } from "../components/screen/ScreenHeader";
import { ScreenScrollView } from "../components/screen/ScreenScrollView";
import { SignInFlow } from "../components/sign-in/SignInFlow";
import { Wordmark } from "../components/sign-in/Wordmark";

export default function SignInRoute() {
  const { t } = useTranslation("signIn");
  return (
    <Screen documentTitle={t("title")}>
      <ScreenHeader hasBackButton>
        <Wordmark />
      </ScreenHeader>
      <ScreenScrollView>
        <SignInFlow />
      </ScreenScrollView>
    </Screen>
  );
}
