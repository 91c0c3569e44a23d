import uniq from "lodash/uniq";

import { removeAccents } from "../../contract/text";
import { listRuleForms } from "../portuguese/word-forms";

/** An infinitive as it is written before -lo or -la: the "fazê" of fazê-lo. */
const TRUNCATED_INFINITIVE = /\p{L}+(?=-l[oa]s?(?!\p{L}))/gu;

/** Inflects the first word of an expression, as a verb and as an adjective: "pagou mico". */
function listExpressionForms(expression: string): string[] {
  const head = expression.slice(0, expression.indexOf(" "));
  const headForms = [...listRuleForms(head, "verbo"), ...listRuleForms(head, "adjetivo")];
  return headForms.map(({ form }) => form + expression.slice(head.length));
}

function separateWords(text: string): string {
  return ` ${text.replace(/[^\p{L}\d]+/gu, " ").trim()} `;
}

/** Lists the lowercase spellings of `lemma` and of its `storedForms` that occur in `examples`. */
export function listExampleForms(
  lemma: string,
  storedForms: string[],
  examples: string[],
): string[] {
  const text = examples.join("\n").toLowerCase();
  const spelling = lemma.toLowerCase();
  const forms = [
    spelling,
    ...storedForms,
    ...(spelling.includes(" ") ? listExpressionForms(spelling) : []),
  ];
  const separatedText = separateWords(text);
  const infinitives = text.match(TRUNCATED_INFINITIVE) ?? [];
  return uniq([
    ...forms.filter((form) => text.includes(form) && separatedText.includes(separateWords(form))),
    ...infinitives.filter((stem) => `${removeAccents(stem)}r` === removeAccents(spelling)),
  ]);
}
