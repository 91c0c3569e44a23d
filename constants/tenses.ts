import type { Mood, Tense } from "../contract/grammar";

/** The tenses that inflect for person, in display order. `name` is the translation key. */
export const PERSONAL_TENSES = [
  { name: "present", mood: "indicative", tense: "present" },
  { name: "preterite", mood: "indicative", tense: "preterite" },
  { name: "imperfect", mood: "indicative", tense: "imperfect" },
  { name: "pluperfect", mood: "indicative", tense: "pluperfect" },
  { name: "future", mood: "indicative", tense: "future" },
  { name: "conditional", mood: "indicative", tense: "conditional" },
  { name: "presentSubjunctive", mood: "subjunctive", tense: "present" },
  { name: "imperfectSubjunctive", mood: "subjunctive", tense: "imperfect" },
  { name: "futureSubjunctive", mood: "subjunctive", tense: "future" },
  { name: "affirmativeImperative", mood: "imperative", tense: "affirmative" },
  { name: "negativeImperative", mood: "imperative", tense: "negative" },
  { name: "personalInfinitive", mood: "infinitive", tense: "personal" },
] as const satisfies readonly { name: string; mood: Mood; tense: Tense }[];

export type PersonalTense = (typeof PERSONAL_TENSES)[number];
