import { getSearchKey } from "../../contract/text";
import { parseWordList } from "../portuguese/word-list";

const FUNCTION_WORD_KEYS = new Set(
  parseWordList(`
    ao aos as com da das de do dos em lhe me na nas no nos num numa os ou para pela pelas pelo pelos
    por pra pro que se te um uma
  `),
);

/** Lists the lowercase words of `text` other than articles, prepositions and clitics. */
export function listMainWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[^\p{L}\d]+/u)
    .filter((word) => word.length > 1 && !FUNCTION_WORD_KEYS.has(getSearchKey(word)));
}
