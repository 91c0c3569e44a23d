import { useState } from "react";
import { useTranslation } from "react-i18next";

import { emailSchema } from "../../contract/accounts";
import { useRequestLink } from "../../hooks/useSignIn";
import { PolicyLinks } from "../about/PolicyLinks";
import { Button } from "../button/Button";
import { TextField } from "../field/TextField";
import { SignInStep } from "./SignInStep";

type EmailStepProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation("signIn");
  const [email, setEmail] = useState(initialEmail);
  const [isInvalid, setIsInvalid] = useState(false);
  const linkRequest = useRequestLink();

  function changeEmail(text: string) {
    setEmail(text);
    setIsInvalid(false);
    linkRequest.clearError();
  }

  function submitEmail() {
    const parsedEmail = emailSchema.safeParse(email);
    setIsInvalid(!parsedEmail.success);
    if (parsedEmail.success) {
      linkRequest.send(parsedEmail.data, () => onCodeSent(parsedEmail.data));
    }
  }

  return (
    <SignInStep heading={t("email.heading")} message={t("email.message")}>
      <TextField
        label={t("email.label")}
        placeholder={t("email.placeholder")}
        value={email}
        error={isInvalid ? t("email.invalid") : linkRequest.errorMessage}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <Button
        label={t("email.submit")}
        isBusy={linkRequest.isPending}
        disabled={linkRequest.isBlocked}
        onPress={submitEmail}
      />
      <PolicyLinks note={t("email.terms")} pages={["rules", "privacy"]} />
    </SignInStep>
  );
}
