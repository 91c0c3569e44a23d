import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SignOutSheet } from "../account/SignOutSheet";
import { Button } from "../button/Button";
import { SignInStep } from "./SignInStep";

type OtherAccountStepProps = { currentEmail: string; linkEmail: string };

/** Shown for a sign-in link that is not for the signed-in account. */
export function OtherAccountStep({ currentEmail, linkEmail }: OtherAccountStepProps) {
  const { t } = useTranslation(["signIn", "account"]);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <SignInStep
      heading={t("otherAccount.heading")}
      message={t("otherAccount.message", { email: currentEmail })}
      emphasizedText={linkEmail}
    >
      <Button label={t("account:signOut.title")} onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </SignInStep>
  );
}
