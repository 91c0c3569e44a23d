import { useTranslation } from "react-i18next";

import { goBack } from "../../services/navigation";
import { DisplayNameForm } from "../account/DisplayNameForm";
import { Button } from "../button/Button";
import { SignInStep } from "./SignInStep";

export function NameStep({ defaultName }: { defaultName: string }) {
  const { t } = useTranslation("signIn");
  return (
    <SignInStep
      heading={t("name.heading")}
      message={t("name.message")}
      emphasizedText={defaultName}
    >
      <DisplayNameForm initialName="" surface="page" />
      <Button variant="onPage" label={t("name.skip")} onPress={goBack} />
    </SignInStep>
  );
}
