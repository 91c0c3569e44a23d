import { useTranslation } from "react-i18next";

import type { FormNote } from "../../contract/word-summary";
import { describeForm } from "../../locales/describe-form";
import { AppText } from "../text/AppText";

export function FormNoteText({ formNote }: { formNote: FormNote }) {
  const { t } = useTranslation("morphology");
  return (
    <AppText variant="gloss" color="muted">
      <AppText isPortuguese variant="gloss" font="italic">
        {formNote.form}
      </AppText>
      {` · ${describeForm(t, formNote.analyses)}`}
    </AppText>
  );
}
