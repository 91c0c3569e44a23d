import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { FONTS, TYPOGRAPHY } from "../../constants/typography";
import { signInCodeSchema } from "../../contract/accounts";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from "../../contract/limits";
import { useRequestLink, useVerifyCode } from "../../hooks/useSignIn";
import { showToast } from "../../stores/toast-store";
import { Button } from "../button/Button";
import { TextButton } from "../button/TextButton";
import { TextField } from "../field/TextField";
import { SignInStep } from "./SignInStep";

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation("signIn");
  const [code, setCode] = useState("");
  const [isInvalid, setIsInvalid] = useState(false);
  const verification = useVerifyCode();
  const linkRequest = useRequestLink();
  const requestErrorMessage = verification.errorMessage ?? linkRequest.errorMessage;

  function submitCode(text: string) {
    const parsedCode = signInCodeSchema.safeParse(text);
    setIsInvalid(!parsedCode.success);
    if (parsedCode.success) {
      verification.send({ email, code: parsedCode.data });
    }
  }

  function changeCode(text: string) {
    setCode(text);
    setIsInvalid(false);
    verification.clearError();
    linkRequest.clearError();
    if (signInCodeSchema.safeParse(text).success) {
      submitCode(text);
    }
  }

  function resendCode() {
    changeCode("");
    linkRequest.send(email, () => showToast(t("code.resent")));
  }

  return (
    <SignInStep
      heading={t("code.heading")}
      message={t("code.message", { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      emphasizedText={email}
    >
      <TextField
        label={t("code.label")}
        value={code}
        error={isInvalid ? t("code.invalid", { length: SIGN_IN_CODE_LENGTH }) : requestErrorMessage}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        maxFontSizeMultiplier={1.5}
        style={styles.code}
      />
      <Button
        label={t("code.submit")}
        isBusy={verification.isPending}
        disabled={verification.isBlocked}
        onPress={() => submitCode(code)}
      />
      <View style={styles.alternatives}>
        <TextButton
          variant="gloss"
          label={t("code.resend")}
          disabled={linkRequest.isPending || linkRequest.isBlocked}
          onPress={resendCode}
        />
        <TextButton variant="gloss" label={t("code.useAnotherEmail")} onPress={onChangeEmail} />
      </View>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONTS.semibold,
    fontSize: TYPOGRAPHY.screenTitle.fontSize,
    letterSpacing: SPACING.small,
    textAlign: "center",
  },
  alternatives: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.large,
    paddingHorizontal: SPACING.tiny,
  },
});
