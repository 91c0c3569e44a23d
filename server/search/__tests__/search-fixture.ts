import type { Suggestion } from "../../../contract/search";
import { createRecord, importFixture } from "../../../test/server/import-fixture";
import { createTestServer } from "../../../test/server/test-server";
import { parseWordList } from "../../portuguese/word-list";

const NOUNS = `
  ação açúcar anão ator atriz balde boa bota cã café carinho carro casa casaco casal casamento casca
  cascata casinha caso cassino castelo castigo cidadão cidade coco cocô computador exceção excesso
  farmácia guarda-chuva ideia lagarto majestade mesa mico música pai país palmeira pato pacto problema trabalho
  cessão sessão viaduto viagem vovó vovô xícara
`;
const VERBS = `
  acabar aguentar arrepender-se bater casar dizer enxergar fazer imprimir ir musicar pagar querer ser
  ver viajar
`;
const ADJECTIVES = "ansioso bom caro impresso lindo rápido";
const EXPRESSIONS = [
  "a cavalo",
  "bater as botas",
  "chutar o balde",
  "de repente",
  "pagar mico",
  "de supetão",
  "querer bem",
  "querer mal",
  "querer distância",
  "sem querer",
];

/** The counts add up to about a million, so each is also a frequency per million words. */
const TOKEN_COUNTS = `
  que:990000 casa:1400 fazer:900 acabar:700 bom:700 caso:600 problema:500 trabalho:500 ver:500
  carro:400 cidade:400 ser:400 ir:300 viu:300 ideia:200 casamento:150 viagem:120 casar:100 fomos:100
  música:100 lindo:90 quiser:90 caro:80 cocô:60 ação:50 casal:40 computador:40 fizesse:30 casaco:30
  açúcar:25 castelo:20 carinho:20 majestade:20 ansioso:15 castigo:12 cassino:10 exceção:10 pato:10
  excesso:9 enxergar:8 xícara:8 cidadão:8 casca:6 casinha:5 coco:5 cascata:4 lagarto:4 viajem:1
  sessão:20 mês:90 mesa:60 pai:300 pais:110 país:100
`;

function createRecords(words: string[], pos: string): string[] {
  return words.map((word) => createRecord(word, pos, [`Sentido de ${word}`]));
}

function createExternalEntry(word: string, grammar: string): string {
  const sense = `<sense><gramGrp>${grammar}</gramGrp><def>Sentido antigo.</def></sense>`;
  return `<entry id="${word}"><form><orth>${word}</orth></form>${sense}</entry>`;
}

export type SearchServer = Awaited<ReturnType<typeof createSearchServer>>;

/** Builds the real app on a small imported dictionary. */
export async function createSearchServer() {
  const server = await createTestServer();
  await importFixture(server, {
    wikcionario: [
      ...createRecords(parseWordList(NOUNS), "noun"),
      ...createRecords(parseWordList(VERBS), "verb"),
      ...createRecords(parseWordList(ADJECTIVES), "adj"),
      ...createRecords(EXPRESSIONS, "phrase"),
      ...createRecords(["ele", "me"], "pron"),
      ...createRecords(["Palmeira", "Pará"], "name"),
      ...createRecords(["a", "para"], "prep"),
      ...createRecords(["etc."], "abbrev"),
      createRecord("mês", "noun", ["Parte do ano"], { tags: ["masculine"] }),
      createRecord("viado", "noun", [{ glosses: ["Insulto"], tags: ["offensive"] }]),
      createRecord("trabalho de merda", "phrase", [{ glosses: ["Tarefa ruim"], tags: ["vulgar"] }]),
    ],
    dicionarioAberto: [
      createExternalEntry("chícara", "f."),
      createExternalEntry("botaço", "m."),
      createExternalEntry("págara", "f."),
      createExternalEntry("palmeiral", "m."),
      createExternalEntry("tourear", "v. t."),
    ],
    frequency: parseWordList(TOKEN_COUNTS).map((entry) => entry.replace(":", " ")),
  });

  async function listSuggestions(text: string): Promise<Suggestion[]> {
    const { body } = await server.request("GET", `/words/suggest?q=${encodeURIComponent(text)}`);
    return body.words;
  }

  async function listSuggestedIds(text: string): Promise<string[]> {
    return (await listSuggestions(text)).map(({ id }) => id);
  }

  return { ...server, listSuggestions, listSuggestedIds };
}
