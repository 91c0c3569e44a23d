import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CardAction } from "./CardAction";
import { SpellingSheet } from "./SpellingSheet";

type SpellingRowProps = {
  submittedLemma: string;
  lemma: string;
  onChange: (lemma: string) => void;
};

export function SpellingRow({ submittedLemma, lemma, onChange }: SpellingRowProps) {
  const { t } = useTranslation("moderation");
  const [isEditing, setIsEditing] = useState(false);
  const isCorrected = lemma !== submittedLemma;
  return (
    <>
      <CardAction
        icon="edit"
        label={
          isCorrected ? t("spelling.corrected", { lemma: submittedLemma }) : t("spelling.title")
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <SpellingSheet lemma={lemma} onChange={onChange} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
