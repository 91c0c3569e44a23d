import upperFirst from "lodash/upperFirst";

import { cleanText } from "../../../../contract/text";
import { applyBrazilianAccents } from "../../../portuguese/brazilian-accents";
import { mapLabels, splitTag } from "./labels";

/** Applied in order to every text of a record. */
const MARKUP_RULES: [pattern: RegExp, replacement: string][] = [
  [/[\p{Cc}\p{Cs}]/gu, " "],
  [/\S+ \^\(\(português europeu\)\) ou /g, ""],
  [/ ou \S+ \^\(\(português europeu\)\)/g, ""],
  [/ ?\^(\(\(.*?\)\)|\(.*?\))?/g, ""],
  [/ ?⁽.*?⁾/g, ""],
  [/(?<=\p{L}{3})[¹²³⁴]/gu, ""],
  [/ ?[[(]datação[^\])]*[\])]/gi, ""],
  [/ ?#[*:].*$/, ""],
  [/\[\[|\]\]|\{\{.*?\}\}|'{2,}| ?\(\s*\)/g, ""],
  [/^[\s:*#,.;}\-–—]+(?=\s|\p{Lu})|^[:*#]+/u, ""],
  [/ +(?=[,;.:](\s|$))/g, ""],
];

const LEADING_PARENTHESIS = /^\(([^()]+)\)[:,]? */;
const EDITORIAL_TAG =
  /^(derivação|diacronismo|estatística|regionalismo|uso|por ext|(in)?transitivo)/;

export function removeMarkup(text: string): string {
  const plainText = MARKUP_RULES.reduce((result, rule) => result.replace(...rule), text);
  return cleanText(plainText);
}

/** Returns `text` with an uppercase first letter and final punctuation. */
export function formatSentence(text: string): string {
  const sentence = upperFirst(text.replace(/[\s:;,]+$/, ""));
  return /[.!?…]["”»]?$/.test(sentence) ? sentence : `${sentence}.`;
}

/** Cleans a gloss, and moves labels written at its start, such as "(Uso: informal)", to `tags`. */
export function parseGloss(gloss: string): { text: string; tags: string[] } {
  const text = applyBrazilianAccents(removeMarkup(gloss)).replace(/[\s:;,]+$/, "");
  const [prefix = "", tagList] = LEADING_PARENTHESIS.exec(text) ?? [];
  const tags = tagList ? splitTag(tagList) : [];
  if (mapLabels(tags).length === 0 && !tags.some((tag) => EDITORIAL_TAG.test(tag))) {
    return { text, tags: [] };
  }
  const remainder = parseGloss(text.slice(prefix.length));
  return { text: remainder.text, tags: [...tags, ...remainder.tags] };
}

export function cleanEtymology(paragraphs: string[]): string | null {
  const text = paragraphs
    .map((paragraph) => removeMarkup(removeMarkup(paragraph).replace(/^\(Morfologia\) */i, "")))
    .filter((paragraph) => /\p{L}{2}/u.test(paragraph))
    .map((paragraph) => formatSentence(paragraph.replace(/^(?=\S+ \+)/, "De ")))
    .join(" ");
  return text || null;
}
