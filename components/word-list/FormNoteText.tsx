import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { FormNote } from "../../contract/word-summary";
import { describeForm } from "../../locales/describe-form";
import { AppText } from "../text/AppText";

export function FormNoteText({ formNote }: { formNote: FormNote }) {
  const { t } = useTranslation("morphology");
  return (
    <AppText variant="gloss" color="muted" style={styles.text}>
      <AppText isPortuguese variant="gloss" font="italic" style={styles.text}>
        {formNote.form}
      </AppText>
      {` · ${describeForm(t, formNote.analyses)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // One point under a gloss, so that a person and a tense fit one line on most phones.
  text: { fontSize: 14 },
});
