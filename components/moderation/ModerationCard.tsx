import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ModerationItem } from "../../contract/moderation";
import { describeAuthor } from "../../locales/describe-author";
import { formatAge } from "../../locales/format-age";
import { Badge } from "../card/Badge";
import { StatusBadge } from "../contributions/StatusBadge";
import { SubmissionCard } from "../contributions/SubmissionCard";
import { AppText } from "../text/AppText";
import { DecisionButtons } from "./DecisionButtons";
import { FlagReasons } from "./FlagReasons";
import { OtherDefinitions } from "./OtherDefinitions";
import { SpellingRow } from "./SpellingRow";

function AgeAndAuthor({ item }: { item: ModerationItem }) {
  const { t } = useTranslation("moderation");
  const { t: tWord } = useTranslation("word");
  const { authorRecord, definition, queuedAt } = item;
  const author = authorRecord
    ? t("authorRecord", {
        published: t("publishedCount", { count: authorRecord.publishedCount }),
        rejected: t("rejectedCount", { count: authorRecord.rejectedCount }),
      })
    : describeAuthor(tWord, definition);
  return (
    <AppText variant="note" color="muted">
      {formatAge(queuedAt)} · {author}
    </AppText>
  );
}

export function ModerationCard({ item }: { item: ModerationItem }) {
  const { t } = useTranslation("moderation");
  const [correctedLemma, setCorrectedLemma] = useState<string>();
  const { definition, isNewWord, flagReasons, otherDefinitions } = item;
  const lemma = correctedLemma ?? definition.wordId;
  const badges = (
    <>
      {isNewWord && <Badge label={t("newWord")} color="accent" />}
      {definition.status !== "pending" && <StatusBadge status={definition.status} />}
    </>
  );
  return (
    <SubmissionCard definition={{ ...definition, wordId: lemma }} badges={badges}>
      {flagReasons.length > 0 && <FlagReasons reasons={flagReasons} />}
      <AgeAndAuthor item={item} />
      {isNewWord && (
        <SpellingRow
          submittedLemma={definition.wordId}
          lemma={lemma}
          onChange={setCorrectedLemma}
        />
      )}
      {otherDefinitions.length > 0 && <OtherDefinitions texts={otherDefinitions} />}
      <DecisionButtons item={item} correctedLemma={correctedLemma} />
    </SubmissionCard>
  );
}
