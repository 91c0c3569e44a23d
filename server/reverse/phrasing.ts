import type { WordClass } from "../../contract/grammar";
import { removeAccents } from "../../contract/text";
import { parseWordList } from "../portuguese/word-list";

/** What the opening of a description asks for. */
export type Phrasing = "thing" | "person" | "quality" | "action" | "event" | "manner";

/** The patterns match normalized text. */
const QUESTION_FRAMES = [
  /^como (e que )?(se )?(chama|diz|fala) /,
  /^qual (e )?(o nome|a palavra|o termo) /,
  /^(palavra|termo) (para|pra|que significa|que quer dizer) /,
  /^sinonimos? de /,
  /^o que /,
];
const PERSON_NOUNS = parseWordList(`
  quem pessoa alguem individuo sujeito homem mulher profissional especialista funcionari[oa]
  empregad[oa] trabalhadora? operari[oa] artista medic[oa] cientista partidari[oa] vendedora? fabricante
`);
const PERSON_OPENING = new RegExp(
  `^((o|a|um|uma|diz-se d\\w+|que ou) )?(${PERSON_NOUNS.join("|")}|aquel[ea] que)\\b|^(que ou )?o que (?!se )`,
);
const MAX_OPENING_LENGTH = 24;
const OPENINGS: [pattern: RegExp, phrasing: Phrasing][] = [
  [PERSON_OPENING, "person"],
  [/^(que|diz-se|relativo|sem|cheio de)\b/, "quality"],
  [/^(quando|(o |a )?(ato|acao) (ou efeito )?de)\b/, "event"],
  [/^de (um |uma )?(modo|maneira|forma|jeito)\b/, "manner"],
];

export const IMPLIED_CLASSES: Record<Phrasing, WordClass> = {
  thing: "substantivo",
  person: "substantivo",
  quality: "adjetivo",
  action: "verbo",
  event: "substantivo",
  manner: "advérbio",
};

/** How well a class other than the implied one answers each phrasing, from 0 to 1. */
const OTHER_CLASS_FITS: Record<Phrasing, Partial<Record<WordClass, number>>> = {
  thing: { expressão: 0.4, adjetivo: 0.3 },
  person: { adjetivo: 0.8, expressão: 0.3 },
  quality: { substantivo: 0.4, expressão: 0.3, advérbio: 0.3 },
  action: { expressão: 0.5, substantivo: 0.3 },
  event: { verbo: 0.5, expressão: 0.4 },
  manner: { expressão: 0.5 },
};

/** Removes an opening such as "como se chama", which says nothing about the word. */
export function removeQuestionFrame(normalizedText: string): string {
  return QUESTION_FRAMES.reduce((text, pattern) => text.replace(pattern, ""), normalizedText);
}

/** Reads the opening of a description or a definition. Returns null if it implies nothing. */
export function findPhrasing(text: string): Phrasing | null {
  const opening = removeAccents(text.slice(0, MAX_OPENING_LENGTH).toLowerCase());
  return OPENINGS.find(([pattern]) => pattern.test(opening))?.[1] ?? null;
}

export function getClassFit(phrasing: Phrasing, wordClass: WordClass): number {
  return wordClass === IMPLIED_CLASSES[phrasing] ? 1 : (OTHER_CLASS_FITS[phrasing][wordClass] ?? 0);
}
