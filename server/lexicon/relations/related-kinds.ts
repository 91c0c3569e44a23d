import type { RelatedKind } from "../../../contract/words";
import type { Candidate } from "./evidence";
import { findVettedLink } from "./vetted-links";
import type { WordNode } from "./word-graph";
import { sharesInitialLetters, sharesStem } from "./word-stems";

/** Fewer of ptlkb's resources than this often confuse a part with a kind or a material. */
const MIN_PART_VOTES = 2;
/** Words this alike in meaning do not share a stem by chance. */
const MIN_FAMILY_SIMILARITY = 0.05;
const MIN_INITIAL_LETTERS_SIMILARITY = 0.1;

function isVettedKindOf(word: WordNode, parent: WordNode): boolean {
  return findVettedLink(word, parent)?.kind === "broader";
}

/** ptlkb mixes the senses of a word, so its `votes` only confirm what the main sense says. */
function isKindOf(word: WordNode, parent: WordNode, votes = 0): boolean {
  const genus = word.senses[0]?.genus;
  if (genus === parent) {
    return word.mainClass === parent.mainClass && (votes > 0 || word.mainClass === "substantivo");
  }
  return genus !== undefined && votes > 0 && isVettedKindOf(genus, parent);
}

function isPartOf(part: WordNode, whole: WordNode, votes = 0): boolean {
  const [mainSense] = part.senses;
  return (
    mainSense?.whole === whole ||
    (votes >= MIN_PART_VOTES && (mainSense?.terms.includes(whole) ?? false))
  );
}

function isRelative(word: WordNode, { target, evidence }: Candidate): boolean {
  const { family, compound, similarity = 0 } = evidence;
  return (
    family !== undefined ||
    (compound !== undefined && !word.lemma.includes(" ")) ||
    (similarity >= MIN_FAMILY_SIMILARITY && sharesStem(word, target)) ||
    (similarity >= MIN_INITIAL_LETTERS_SIMILARITY && sharesInitialLetters(word.lemma, target.lemma))
  );
}

function isExpressionWith(word: WordNode, { target }: Candidate): boolean {
  return target.components.includes(word) && target.lemma.includes(" ");
}

/** The first rule that applies gives the kind. */
const KIND_RULES: [RelatedKind, (word: WordNode, candidate: Candidate) => boolean][] = [
  ["expression", isExpressionWith],
  ["collective", (word, { target }) => target.senses[0]?.member === word],
  ["family", isRelative],
  ["broader", (word, { target, evidence }) => isKindOf(word, target, evidence.broaderVotes)],
  ["narrower", (word, { target, evidence }) => isKindOf(target, word, evidence.narrowerVotes)],
  ["part", (word, { target, evidence }) => isPartOf(target, word, evidence.partVotes)],
  ["whole", (word, { target, evidence }) => isPartOf(word, target, evidence.wholeVotes)],
];

function findVettedKind(word: WordNode, { target, evidence }: Candidate): RelatedKind | undefined {
  const link = (evidence.vetted || evidence.vettedInReverse) && findVettedLink(word, target);
  if (!link || link.kind === "synonym" || link.kind === "antonym") {
    return undefined;
  }
  if (word.headword.ownEntry && !link.isReversed) {
    return link.kind;
  }
  // "Kinds of mulher" would be whichever groups happen to name it as their broader term.
  const isPartialTaxonomy = word.category === "group" && link.kind === "narrower";
  return link.kind === "associated" || isPartialTaxonomy ? undefined : link.kind;
}

/** Chooses the group of a related word. Without clear evidence it is "associated". */
export function classifyRelated(word: WordNode, candidate: Candidate): RelatedKind {
  return (
    findVettedKind(word, candidate) ??
    KIND_RULES.find(([, applies]) => applies(word, candidate))?.[0] ??
    "associated"
  );
}
