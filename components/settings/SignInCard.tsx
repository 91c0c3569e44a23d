import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { openSignIn } from "../../services/navigation";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { AppText } from "../text/AppText";

export function SignInCard() {
  const { t } = useTranslation(["account", "signIn"]);
  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="rowTitle">
        {t("invitation.heading")}
      </AppText>
      <AppText variant="gloss" color="muted">
        {t("invitation.message")}
      </AppText>
      <Button label={t("signIn:title")} onPress={openSignIn} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tiny },
  button: { marginTop: SPACING.small },
});
