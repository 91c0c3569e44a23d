import { removeAccents } from "../../contract/text";
import { parseWordList } from "../portuguese/word-list";

/** `key` is `text` in lowercase without accents; `start` is its index in the whole text. */
export type Token = { text: string; key: string; start: number };

/** The lookahead skips the pronoun of "fazê-lo". */
const WORD = /(?<![\p{L}\d])(?!(?<=-)l[oa]s?(?!\p{L}))[\p{L}\d]+/gu;

/** The word lists have no accents. */
const STOPWORDS = new Set(
  parseWordList(`
    a o as os um uma uns umas de do da dos das dum duma d em no na nos nas num numa ao aos
    por pelo pela pelos pelas para pra pro pras pros com e ou mas porque pois tambem ja tao etc
    que quem qual quais cujo cuja cujos cujas onde quando como se me te lhe lhes
    eu tu ele ela eles elas voce voces meu minha meus minhas seu sua seus suas
    nosso nossa nossos nossas dele dela deles delas nele nela neles nelas
    este esta estes estas esse essa esses essas aquele aquela aqueles aquelas isto isso aquilo
    deste desta desse dessa disso daquele daquela daquilo neste nesta nesse nessa
    algo alguem algum alguma alguns algumas qualquer coisa coisas
    ser sou somos sao era eram foi foram sera seja sejam fosse for sendo sido ha havia
    estar estou estamos estao estava esteja ta ter tenho tem temos tinha teve tenha tendo
  `),
);
/** These stopwords are nouns at the start of a text and after NOUN_INTRODUCERS: "um ser", "sem pelo". */
const NOUN_HOMOGRAPHS = new Set(parseWordList("pelo pelos ser era"));
const NOUN_INTRODUCERS = new Set(parseWordList("o os um uma de do dos da com sem tem"));

const NEGATORS = new Set(
  parseWordList(`
    nao sem nem nunca jamais nada nenhum ninguem falta ausencia incapaz incapacidade impossivel desprovido
  `),
);
/** They refine a description ("fala muito", "sem cheiro"), but describe nothing alone. */
const MODIFIERS = new Set(
  parseWordList(`
    nao sem nem mais menos muito muita muitos muitas mesmo mesma so ate entre sobre
    todo toda todos todas tudo outro outra outros outras tanto quanto enquanto si
  `),
);

function isStopword({ key }: Token, previous: Token | undefined): boolean {
  const isNoun = NOUN_HOMOGRAPHS.has(key) && (!previous || NOUN_INTRODUCERS.has(previous.key));
  return STOPWORDS.has(key) && !isNoun;
}

/** Lists the words of a description or a definition, except stopwords. */
export function listTokens(text: string): Token[] {
  return Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    text: word,
    key: removeAccents(word.toLowerCase()),
    start: index,
  })).filter((token, index, tokens) => !isStopword(token, tokens[index - 1]));
}

export function isModifier(term: string): boolean {
  return MODIFIERS.has(term);
}

export function isNegator(term: string): boolean {
  return NEGATORS.has(term);
}
