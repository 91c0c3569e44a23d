import type { FormNote } from "../../contract/word-summary";
import { useInflections } from "../../hooks/useInflections";
import { ErrorState } from "../feedback/ErrorState";
import { Conjugation } from "./Conjugation";
import { ConjugationSkeleton } from "./ConjugationSkeleton";

export function InflectionTab({ wordId, formNote }: { wordId: string; formNote: FormNote | null }) {
  const { data, error, refetch } = useInflections(wordId);
  if (!data) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ConjugationSkeleton />;
  }
  return <Conjugation table={{ inflections: data.inflections, formNote }} />;
}
