import { useState } from "react";

import type { WordTab } from "../../constants/word-tabs";
import { useFormNote } from "../../hooks/useFormNote";
import { useRecordView } from "../../hooks/useRecordView";
import { useWord } from "../../hooks/useWord";
import { useOpenedSummary } from "../../hooks/useWordNavigation";
import { isWordNotFoundError } from "../../services/api-errors";
import { ErrorState } from "../feedback/ErrorState";
import { Screen } from "../screen/Screen";
import { ScreenScrollView } from "../screen/ScreenScrollView";
import { MissingWord } from "./MissingWord";
import { WordDetail } from "./WordDetail";
import { WordHeading } from "./WordHeading";
import { WordSkeleton } from "./WordSkeleton";
import { WordToolbar } from "./WordToolbar";

type WordScreenProps = { wordId: string; requestedTab: WordTab; form: string | undefined };

export function WordScreen({ wordId, requestedTab, form }: WordScreenProps) {
  const { data: entry, error, refetch } = useWord(wordId);
  const summary = useOpenedSummary(wordId);
  const formNote = useFormNote(wordId, form);
  const [isHeadwordHidden, setIsHeadwordHidden] = useState(false);
  useRecordView(entry);

  function renderContent() {
    if (entry) {
      return (
        <WordDetail
          entry={entry}
          formNote={entry.requestedForm ?? formNote}
          requestedTab={requestedTab}
          onHeadwordHiddenChange={setIsHeadwordHidden}
        />
      );
    }
    if (isWordNotFoundError(error)) {
      return <MissingWord wordId={wordId} details={error.body} />;
    }
    if (error) {
      return (
        <ScreenScrollView>
          <WordHeading lemma={wordId} />
          <ErrorState error={error} onRetry={refetch} />
        </ScreenScrollView>
      );
    }
    return <WordSkeleton summary={summary} />;
  }

  return (
    <Screen documentTitle={entry?.lemma ?? wordId}>
      <WordToolbar word={entry ?? (error ? undefined : summary)} hasTitle={isHeadwordHidden} />
      {renderContent()}
    </Screen>
  );
}
