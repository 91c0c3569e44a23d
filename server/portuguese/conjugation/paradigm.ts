import type { Mood, Tense } from "../../../contract/grammar";
import { parseWordList } from "../word-list";

export type VerbForm = { stem: string; ending: string };

/** The alternatives for one person, the preferred first. It is empty where a verb is defective. */
export type Cell = VerbForm[];

/** The rows of a conjugation table, in display order. */
export const TENSES = [
  { key: "present", mood: "indicative", tense: "present" },
  { key: "imperfect", mood: "indicative", tense: "imperfect" },
  { key: "preterite", mood: "indicative", tense: "preterite" },
  { key: "pluperfect", mood: "indicative", tense: "pluperfect" },
  { key: "future", mood: "indicative", tense: "future" },
  { key: "conditional", mood: "indicative", tense: "conditional" },
  { key: "presentSubjunctive", mood: "subjunctive", tense: "present" },
  { key: "imperfectSubjunctive", mood: "subjunctive", tense: "imperfect" },
  { key: "futureSubjunctive", mood: "subjunctive", tense: "future" },
  { key: "affirmativeImperative", mood: "imperative", tense: "affirmative" },
  { key: "negativeImperative", mood: "imperative", tense: "negative" },
  { key: "personalInfinitive", mood: "infinitive", tense: "personal" },
  { key: "infinitive", mood: "infinitive", tense: "impersonal" },
  { key: "gerund", mood: "gerund", tense: "present" },
  { key: "participle", mood: "participle", tense: "past" },
] as const satisfies readonly { key: string; mood: Mood; tense: Tense }[];

type TenseKey = (typeof TENSES)[number]["key"];

/** A finite tense has six cells, in the order of PERSONS; a non-finite one has a single cell. */
export type Paradigm = Record<TenseKey, Cell[]>;

/** A paradigm without the imperatives, which derive from the present tenses. */
export type BaseParadigm = Omit<Paradigm, "affirmativeImperative" | "negativeImperative">;

/** Parses "stem|ending" cells. "/" separates alternatives, and a form without "|" is all ending. */
export function parseCells(notation: string): Cell[] {
  return parseWordList(notation).map((cell) =>
    cell.split("/").map((form) => {
      const separatorIndex = form.indexOf("|");
      return {
        stem: form.slice(0, Math.max(separatorIndex, 0)),
        ending: form.slice(separatorIndex + 1),
      };
    }),
  );
}

export function prefixCells(prefix: string, cells: Cell[]): Cell[] {
  return cells.map((cell) => cell.map(({ stem, ending }) => ({ stem: prefix + stem, ending })));
}
