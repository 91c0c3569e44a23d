import { Link } from "expo-router";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useVerifyCode } from "../../hooks/useSignIn";
import { createAppSignInUrl, type Credentials } from "../../services/sign-in-link";
import { Button } from "../button/Button";
import { FieldError } from "../field/FieldError";
import { SignInStep } from "./SignInStep";

const IS_PHONE_BROWSER = Platform.OS === "web" && /Android|iPhone|iPad/.test(navigator.userAgent);

type LinkStepProps = { credentials: Credentials; onRequestNewCode: () => void };

/** Redeems the code only after a press, because mail scanners open links too. */
export function LinkStep({ credentials, onRequestNewCode }: LinkStepProps) {
  const { t } = useTranslation("signIn");
  const verification = useVerifyCode();
  return (
    <SignInStep
      heading={t("link.heading")}
      message={t("link.message")}
      emphasizedText={credentials.email}
    >
      <Button
        label={t("link.submit")}
        isBusy={verification.isPending}
        disabled={verification.isBlocked}
        onPress={() => verification.send(credentials)}
      />
      {IS_PHONE_BROWSER && (
        <Link href={createAppSignInUrl(credentials)} asChild>
          <Button variant="onPage" label={t("link.openApp")} />
        </Link>
      )}
      {verification.errorMessage !== undefined && (
        <>
          <FieldError message={verification.errorMessage} />
          <Button variant="onPage" label={t("link.requestNewCode")} onPress={onRequestNewCode} />
        </>
      )}
    </SignInStep>
  );
}
