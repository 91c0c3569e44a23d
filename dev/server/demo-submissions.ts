import type { DefinitionDraft, FlagReason } from "../../contract/definitions";

type DemoSubmission = {
  body: DefinitionDraft & { wordId: string };
  /** Absent for a definition that stays pending. */
  publication?: { upvoteCount: number; flagReasons: FlagReason[] };
};

export const DEMO_SUBMISSIONS: DemoSubmission[] = [
  {
    body: {
      wordId: "perrengue",
      text: "Aperto que na hora desespera e depois vira história para contar.",
      example: "Dormir na rodoviária foi o melhor perrengue da viagem.",
      class: "substantivo",
      isSlang: true,
    },
    publication: { upvoteCount: 3, flagReasons: [] },
  },
  {
    body: {
      wordId: "segundou",
      text: "Anuncia, sem muita alegria, que a semana de trabalho começou.",
      example: "Segundou, e o despertador não teve dó.",
      class: "interjeição",
      isSlang: true,
    },
    publication: { upvoteCount: 5, flagReasons: [] },
  },
  {
    body: {
      wordId: "gambiarra",
      text: "Ferramenta que você encontra em promoção na minha loja.",
      class: "substantivo",
      isSlang: false,
    },
    publication: { upvoteCount: 0, flagReasons: ["spam", "spam", "spam", "wrong"] },
  },
  {
    body: {
      wordId: "biscoitar",
      text: "Publicar algo só para receber elogios.",
      example: "Postei a foto na praia só para biscoitar.",
      class: "verbo",
      isSlang: true,
    },
  },
  {
    body: {
      wordId: "cafuné",
      text: "O jeito mais rápido de fazer alguém pegar no sono no sofá.",
      class: "substantivo",
      isSlang: false,
    },
  },
];

/** Upvotes for the first imported definition of each word. */
export const DEMO_UPVOTE_COUNTS = { perrengue: 8, saudade: 6, cafuné: 4, treta: 3 };
