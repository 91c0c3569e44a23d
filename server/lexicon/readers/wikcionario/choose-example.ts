import { EXAMPLE_LENGTH } from "../../../../contract/limits";
import { normalizeText } from "../../../../contract/text";
import { listBareForms } from "../../../portuguese/conjugation/conjugate";
import { formatSentence, removeMarkup } from "./clean-text";
import type { RawSense, WikcionarioSense } from "./types";

const INLINE_CREDIT = / ?\((notícia .+)\)\.?$/i;
const ENCLOSING_QUOTES = /^[«"“]([^«»"“”]+)[»"”]\.?$/;
const STEM_LENGTH = 4;

/** Some "examples" are a book's title or a verse without the word. */
function usesWord(example: string, word: string): boolean {
  const text = normalizeText(example);
  const parts = normalizeText(word).match(/[a-z]{3,}/g) ?? [normalizeText(word)];
  return (
    parts.some((part) => text.includes(part.slice(0, -1).slice(0, STEM_LENGTH))) ||
    listBareForms(word).some(({ form }) => text.includes(normalizeText(form)))
  );
}

function parseExample({ text = "", ref = "" }) {
  const plainText = removeMarkup(text);
  return {
    example: formatSentence(plainText.replace(INLINE_CREDIT, "").replace(ENCLOSING_QUOTES, "$1")),
    exampleCredit: removeMarkup(ref) || INLINE_CREDIT.exec(plainText)?.[1],
  };
}

export function chooseExample(
  { examples = [] }: RawSense,
  word: string,
): Pick<WikcionarioSense, "example" | "exampleCredit"> | undefined {
  return examples
    .map(parseExample)
    .find(
      ({ example }) =>
        example.includes(" ") && example.length <= EXAMPLE_LENGTH.max && usesWord(example, word),
    );
}
