import { addCalendarDays, getBrasiliaDate } from "../../contract/brasilia-time";
import { PICK_SCHEDULE_DAYS } from "../../contract/limits";
import { normalizeText } from "../../contract/text";
import type { WordNotFound } from "../../contract/words";
import { conjugateVerb } from "../../server/portuguese/conjugation/conjugate";
import { ResponseError } from "../../services/api-errors";
import { summarizeEntry } from "./fixtures";
import type { ApiState, Handlers } from "./in-memory-api";

export function createNotFoundError(fields: Partial<WordNotFound> = {}) {
  const body: WordNotFound = {
    code: "word_not_found",
    message: "No entry yet",
    external: [],
    suggestions: [],
    pendingDefinitions: [],
    ...fields,
  };
  return new ResponseError(404, body);
}

export function createDictionaryHandlers(state: ApiState) {
  const listWords = () => state.entries.map(summarizeEntry);

  function pickWord(index: number) {
    const entry = state.entries[index % state.entries.length]!;
    return { ...summarizeEntry(entry), syllables: entry.syllables };
  }

  return {
    getHealth: () => ({ status: "ok" }),
    suggestWords: ({ querystring: { q } }) => ({
      words: listWords()
        .filter((word) => normalizeText(word.lemma).startsWith(normalizeText(q)))
        .map((word) => ({ ...word, match: "prefix", formNote: null, isExternal: false })),
    }),
    searchByMeaning: ({ querystring: { q } }) => ({
      words: listWords()
        .filter((word) => normalizeText(word.gloss).includes(normalizeText(q)))
        .map((word) => ({ ...word, definition: word.gloss, highlights: [] })),
      hasOnlyStopwords: false,
    }),
    getWord: ({ params }) => {
      const entry = state.entries.find(({ id }) => id === params.id);
      const ownDefinitions = state.validToken ? state.contributions : [];
      const pendingDefinitions = ownDefinitions.filter(
        ({ wordId, status }) => wordId === params.id && status === "pending",
      );
      if (!entry) {
        throw createNotFoundError({ pendingDefinitions });
      }
      return { ...entry, definitions: [...entry.definitions, ...pendingDefinitions] };
    },
    getRhymes: () => ({ ending: null, readings: [], syllableCounts: [], words: [] }),
    getInflections: ({ params }) => ({ inflections: conjugateVerb(params.id) }),
    getPicks: () => {
      const date = getBrasiliaDate(new Date());
      const upcoming = Array.from({ length: PICK_SCHEDULE_DAYS }, (_, index) => ({
        date: addCalendarDays(date, index + 1),
        day: pickWord(index + 1),
        week: pickWord(1),
      }));
      return { date, day: pickWord(0), week: pickWord(1), popular: pickWord(2), upcoming };
    },
    getRandomWord: ({ querystring }) => listWords().find(({ id }) => id !== querystring.not)!,
    getRandomBatch: () => ({ words: listWords() }),
    getLatestWords: () => ({ words: listWords(), nextCursor: null }),
    recordView: () => ({}),
  } satisfies Partial<Handlers>;
}
