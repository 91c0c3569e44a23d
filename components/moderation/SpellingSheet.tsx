import { useState } from "react";
import { useTranslation } from "react-i18next";

import { wordIdSchema } from "../../contract/input";
import { SEARCH_LENGTH } from "../../contract/limits";
import { Button } from "../button/Button";
import { TextField } from "../field/TextField";
import { Sheet } from "../sheet/Sheet";
import { AppText } from "../text/AppText";

const newLemmaSchema = wordIdSchema.max(SEARCH_LENGTH.max);

type SpellingSheetProps = { lemma: string; onChange: (lemma: string) => void; onClose: () => void };

export function SpellingSheet({ lemma, onChange, onClose }: SpellingSheetProps) {
  const { t } = useTranslation("moderation");
  const [spelling, setSpelling] = useState(lemma);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedLemma = newLemmaSchema.safeParse(spelling);

  function submitSpelling() {
    setIsSubmitted(true);
    if (parsedLemma.success) {
      onChange(parsedLemma.data);
      onClose();
    }
  }

  return (
    <Sheet title={t("spelling.title")} onClose={onClose}>
      <AppText color="muted">{t("spelling.message")}</AppText>
      <TextField
        surface="card"
        label={t("spelling.label")}
        value={spelling}
        error={isSubmitted && parsedLemma.error ? t("spelling.length", SEARCH_LENGTH) : undefined}
        onChangeText={setSpelling}
        onSubmitEditing={submitSpelling}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button label={t("spelling.confirm")} onPress={submitSpelling} />
    </Sheet>
  );
}
