import type { WordClass } from "../../../../contract/grammar";
import { applyBrazilianAccents } from "../../../portuguese/brazilian-accents";
import { isSpellingVariant } from "../../../portuguese/spelling-variants";
import { chooseExample } from "./choose-example";
import { formatSentence, parseGloss } from "./clean-text";
import { isProvincial, listTags, mapLabels } from "./labels";
import { isVerbFormGloss, parsePointer, type Pointer } from "./pointers";
import type { RawSense, WikcionarioForm, WikcionarioSense } from "./types";

const SEE_INSTRUCTION = /^(vide|ver|veja|mesmo que):? /i;

function getRestriction(tags: string[]): WikcionarioSense["restriction"] {
  if (tags.includes("demonym")) {
    return "demonym";
  }
  return isProvincial(tags) ? "provincial" : undefined;
}

function createForm(word: string, wordClass: WordClass, { target, reason }: Pointer) {
  if (!reason) {
    return undefined;
  }
  const form = isSpellingVariant({ reason }) ? word : applyBrazilianAccents(word);
  return { kind: "form", form, lemma: target, class: wordClass, reason } as const;
}

/** Parses one sense of `word` into a definition, a statement that `word` is a form, or both. */
export function parseSense(
  rawSense: RawSense,
  word: string,
  wordClass: WordClass,
): { sense?: WikcionarioSense; form?: WikcionarioForm } {
  // A nested sense lists its parents' glosses first. It inherits only their labels.
  const glosses = (rawSense.glosses ?? []).map(parseGloss);
  const text = glosses.at(-1)?.text ?? "";
  if (!/[\p{L}\d]/u.test(text) || isVerbFormGloss(text)) {
    return {};
  }
  const pointer = parsePointer(word, wordClass, text);
  const form = pointer ? createForm(word, wordClass, pointer) : undefined;
  // A feminine noun, such as atriz, is a word of its own as well as a form.
  if (form && !(form.reason === "feminine" && wordClass === "substantivo")) {
    return { form };
  }
  const tags = [...listTags(rawSense), ...glosses.flatMap((gloss) => gloss.tags)];
  const sense = {
    text: formatSentence(pointer ? text.replace(SEE_INSTRUCTION, "o mesmo que ") : text),
    labels: mapLabels(tags),
    reference: pointer?.target,
    restriction: getRestriction(tags),
    ...chooseExample(rawSense, word),
  };
  return { sense, form };
}
