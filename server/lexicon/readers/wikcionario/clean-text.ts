import { cleanText } from "../../../../contract/text";
import { applyBrazilianAccents } from "../../../portuguese/brazilian-accents";
import { applyRules, type ReplacementRule } from "../../../portuguese/replacement-rules";
import { mapLabels, splitTag } from "./labels";

/** Applied in order to every text of a record. */
const MARKUP_RULES: ReplacementRule[] = [
  [/[\p{Cc}\p{Cs}]/gu, " "],
  [/\S+ \^\(\(português europeu\)\) ou /g, ""],
  [/ ou \S+ \^\(\(português europeu\)\)/g, ""],
  [/ ?\^(\(\(.*?\)\)|\(.*?\))?/g, ""],
  [/ ?⁽.*?⁾(\.(?=[,;]))?/g, ""],
  [/(?<=\p{L}{3})[¹²³⁴]/gu, ""],
  [/ ?[[(]datação[^\])]*[\])]/gi, ""],
  [/ ?(#[*:]|\|\|).*$/, ""],
  [/\[\[|\]\]|\{\{.*?\}\}|'{2,}| ?\(\s*\)/g, ""],
  [/^[\s:*#,.;}\-–—]+(?=\s|\p{Lu})|^[:*#]+/u, ""],
  [/ +(?=[,;.:](\s|$))/g, ""],
];

const GLOSS_RULES: ReplacementRule[] = [
  [/ \[[^\]]*\]\.?$/, ""],
  [/^\[.\] /, ""],
  [/(?<= )\[(\p{L}{3}[^\]]*)\]/gu, "($1)"],
  // Respelling leaves "incómodo/incômodo" as the same word twice.
  [/(?<!\p{L})(\p{L}+)(?:\/| ou )\1(?!\p{L})/gu, "$1"],
  [/ ?\.{3,}/g, "…"],
  [/(\.\.|[\s:;,]+)$/, ""],
];

const ETYMOLOGY_RULES: ReplacementRule[] = [
  [/\(Morfologia\)[ :]*|Morfologia: */gi, ""],
  [/[ :*]*Datação:.*$/i, ""],
  [/( [a-z]{2,3}:\p{L}\S*)+$/u, ""],
  [/(?<=^| )[:*]+(?=\p{Lu}| )/gu, ""],
  // Wikcionário's sense numbers are not ours, and a heading alone says nothing.
  [/^D[eo] (substantivo,? )?\d[^:]*(:|$) */, ""],
  [/^.{0,25}:$/, ""],
  [/ ?\+ ?/g, " + "],
  [/^(?=\S+ \+)/, "De "],
  // Keeps the first sentences of an essay.
  [/^(.{300,}?\p{L}{4}\.) \p{Lu}.*$/u, "$1"],
];

const LEADING_PARENTHESIS = /^\(([^()]+)\)[:,]? */;
const EDITORIAL_TAG =
  /^(derivação|diacronismo|estatística|regionalismo|uso|por ext|(in)?transitivo)/;

function rewriteText(text: string, rules: ReplacementRule[]): string {
  return cleanText(applyRules(text, rules));
}

export function removeMarkup(text: string): string {
  return rewriteText(text, MARKUP_RULES);
}

/** Returns `text` with an uppercase first letter and final punctuation. */
export function formatSentence(text: string): string {
  const sentence = text
    .replace(/[\s:;,]+$/, "")
    .replace(/^[("“]?\p{Script=Latin}/u, (start) => start.toUpperCase());
  return /[.!?…]["”»]?$/.test(sentence) ? sentence : `${sentence}.`;
}

/** Cleans a gloss, and moves labels written at its start, such as "(Uso: informal)", to `tags`. */
export function parseGloss(gloss: string): { text: string; tags: string[] } {
  const text = rewriteText(applyBrazilianAccents(removeMarkup(gloss)), GLOSS_RULES);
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
    .map((paragraph) => rewriteText(removeMarkup(paragraph), ETYMOLOGY_RULES))
    .filter((paragraph) => /\p{L}{2}/u.test(paragraph))
    .map(formatSentence)
    .join(" ");
  return text || null;
}
