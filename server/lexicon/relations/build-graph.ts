import assert from "node:assert";

import uniqBy from "lodash/uniqBy";

import type { Headword, Lexicon } from "../model/lexicon";
import { addRelatives } from "./family";
import { listComponents, listTerms } from "./parse-definition";
import { createSenseNodes } from "./sense-nodes";
import { addTripleLinks, addWikcionarioLinks } from "./source-links";
import { addVettedLinks } from "./vetted-links";
import { categorizeWord } from "./word-categories";
import { createWordFinder } from "./word-finder";
import type { WordGraph, WordNode } from "./word-graph";
import { listStems } from "./word-stems";

/** A less likely reading of a token is ignored. */
const MIN_READING_SHARE = 0.1;
/** Its capital hides whether it is a name, and Tom must not be read as tom. */
const FIRST_WORD = /^\S+/;
const LINK_COUNT_SMOOTHING = 30;

function createWordNode(
  headword: Headword,
  index: number,
  { tokenFrequencies }: Lexicon,
): WordNode {
  const { lemma, classes } = headword;
  const [mainSense] = headword.senses;
  assert(mainSense, `Headword "${lemma}" has no senses`);
  return {
    index,
    lemma,
    mainClass: mainSense.class,
    classes,
    // The occurrences of a feminine noun, such as senhora, count for the masculine headword.
    frequency: headword.frequency || (tokenFrequencies.get(lemma) ?? 0),
    category: "neutral",
    isVetted: false,
    hasBlockedSense: false,
    logLinkCount: 0,
    headword,
    mainSense,
    stems: listStems(lemma),
    senses: [],
    mentions: [],
    sentences: [],
    sourceLinks: [],
    vettedLinks: [],
    relatives: [],
    compounds: [],
    components: [],
  };
}

function addSenses(word: WordNode, graph: WordGraph): void {
  word.senses = createSenseNodes(word, graph);
  word.hasBlockedSense = word.senses.some(({ weight }) => weight === 0);
  if (word.headword.isLowPriority) {
    return;
  }
  for (const sense of word.senses.filter(({ weight }) => weight > 0)) {
    for (const term of new Set([...sense.terms, ...sense.equivalents])) {
      term.mentions.push(sense);
    }
  }
}

function addComponents(word: WordNode, graph: WordGraph): void {
  word.components = listComponents(word.lemma, graph);
  word.components.forEach((component) => component.compounds.push(word));
}

function addSentences(graph: WordGraph, { sentences }: Lexicon): void {
  const examples = graph.words.flatMap(({ senses }) =>
    senses.filter(({ weight }) => weight > 0).flatMap(({ sense }) => sense.example ?? []),
  );
  const termLists = [...examples, ...sentences.map(({ text }) => text)]
    .map((text) => listTerms(text.replace(FIRST_WORD, ""), graph))
    .filter((terms) => terms.length > 1);
  // Tatoeba has many translations of one sentence that differ only in pronouns and tenses.
  for (const terms of uniqBy(termLists, (words) => words.map(({ index }) => index).join())) {
    terms.forEach((term) => term.sentences.push(terms));
  }
}

/** Indexes, for each headword, everything in `lexicon` that links it to another. */
export function buildWordGraph(lexicon: Lexicon): WordGraph {
  const words = Array.from(lexicon.headwords.values(), (headword, index) =>
    createWordNode(headword, index, lexicon),
  );
  const listReadings = (token: string) =>
    lexicon
      .lemmatize(token)
      .flatMap(({ lemma, share }) => (share >= MIN_READING_SHARE ? lemma : []));
  const graph = { words, ...createWordFinder(words, listReadings) };
  for (const word of words) {
    addSenses(word, graph);
    addWikcionarioLinks(word, graph);
    addComponents(word, graph);
  }
  addTripleLinks(graph, lexicon.triples);
  addSentences(graph, lexicon);
  addVettedLinks(graph);
  addRelatives(graph, lexicon);
  for (const word of words) {
    word.category = categorizeWord(word, lexicon);
    word.logLinkCount = Math.log10(
      LINK_COUNT_SMOOTHING + word.mentions.length + word.sourceLinks.length,
    );
  }
  return graph;
}
