import { skipToken, useQuery } from "@tanstack/react-query";

import type { FormNote } from "../contract/word-summary";
import type { RequestApi } from "../stores/request-api";
import { useServices } from "./useServices";

export function getFormNoteKey(wordId: string, form: string | undefined) {
  return ["form-note", wordId, form];
}

async function fetchFormNote(requestApi: RequestApi, wordId: string, form: string) {
  const entry = await requestApi("getWord", { params: { id: form } });
  if (entry.id === wordId) {
    return entry.requestedForm;
  }
  return entry.formOf.find(({ id }) => id === wordId)?.formNote ?? null;
}

/** Returns how `form` derives from `wordId`, which may be one of several lemmas of that form. */
export function useFormNote(wordId: string, form: string | undefined): FormNote | null {
  const { requestApi } = useServices();
  const { data } = useQuery({
    queryKey: getFormNoteKey(wordId, form),
    queryFn: form ? () => fetchFormNote(requestApi, wordId, form) : skipToken,
    staleTime: "static",
  });
  return data ?? null;
}
