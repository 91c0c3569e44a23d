import type { User } from "../../contract/accounts";
import type { Definition } from "../../contract/definitions";
import type { WordSummary } from "../../contract/word-summary";
import type { WordEntry } from "../../contract/words";
import { splitSyllables } from "../../server/portuguese/syllables";

const CREATION_TIME = "2027-01-01T12:00:00.000Z";
let definitionCount = 0;

export function createDefinition(
  fields: Partial<Definition> & Pick<Definition, "wordId" | "text">,
): Definition {
  definitionCount += 1;
  return {
    id: String(definitionCount),
    source: "verbete",
    authorId: null,
    authorName: null,
    example: null,
    exampleCredit: null,
    class: "substantivo",
    isSlang: false,
    labels: [],
    reference: null,
    status: "published",
    score: 0,
    myVote: null,
    flagCount: 0,
    isFlaggedByMe: false,
    position: definitionCount,
    createdAt: CREATION_TIME,
    updatedAt: CREATION_TIME,
    ...fields,
  };
}

export function createEntry(
  lemma: string,
  gloss: string,
  fields: Partial<WordEntry> = {},
): WordEntry {
  const wordClass = fields.class ?? "substantivo";
  return {
    id: lemma,
    lemma,
    gloss,
    class: wordClass,
    gender: null,
    isSlang: false,
    classes: [wordClass],
    isVerb: wordClass === "verbo",
    syllables: splitSyllables(lemma),
    grammar: [
      {
        class: wordClass,
        gender: fields.gender ?? null,
        transitivity: [],
        verbType: null,
        plurals: [],
        feminine: null,
      },
    ],
    etymology: null,
    requestedForm: null,
    formOf: [],
    definitions: [createDefinition({ wordId: lemma, text: gloss, class: wordClass })],
    sentences: [],
    exampleForms: [lemma],
    synonyms: [],
    antonyms: [],
    related: [],
    ...fields,
  };
}

export function summarizeEntry({
  id,
  lemma,
  gloss,
  class: wordClass,
  gender,
  isSlang,
}: WordEntry): WordSummary {
  return { id, lemma, gloss, class: wordClass, gender, isSlang };
}

export function createUser(fields: Partial<User> = {}): User {
  return {
    id: "member-1",
    email: "member@verbete.example",
    displayName: "Membro de teste",
    hasDefaultName: false,
    role: "member",
    locale: "auto",
    notifyDaily: false,
    notifyTime: "09:00",
    pushToken: null,
    ...fields,
  };
}

export function createSeedEntries(): WordEntry[] {
  return [
    createEntry("cafuné", "Carinho feito no cabelo de alguém.", { gender: "masculine" }),
    createEntry("efêmero", "Que dura muito pouco.", { class: "adjetivo" }),
    createEntry("perrengue", "Situação difícil; aperto.", { gender: "masculine", isSlang: true }),
    createEntry("ação", "Aquilo que alguém faz.", { gender: "feminine" }),
    createEntry("cantar", "Fazer música com a voz.", { class: "verbo" }),
    createEntry("chuva", "Água que cai das nuvens.", { gender: "feminine" }),
  ];
}

/** Returns the entries "palavra 1" to "palavra `count`". */
export function createNumberedEntries(count: number): WordEntry[] {
  return Array.from({ length: count }, (_, index) =>
    createEntry(`palavra ${index + 1}`, "Definição de teste."),
  );
}
