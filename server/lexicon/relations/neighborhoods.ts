import { collectEvidence } from "./collect-evidence";
import { DEFINING_WORDS } from "./filler-words";
import { scoreDirectEvidence } from "./scores";
import type { WordNode } from "./word-graph";

/** The word itself, then its most strongly linked words. */
const NEIGHBORHOOD_SIZE = 32;
/** Above 1, so that a few strong links outweigh many weak ones. */
const STRENGTH_EXPONENT = 1.5;
const UNLISTED_WORD_FACTOR = 0.6;
/** One shared neighbor may be two meanings of one spelling: tênis links sapato to raquete. */
const LARGEST_TERM_DISCOUNT = 0.8;

export type Neighbor = { target: WordNode; weight: number };

/** Sharing a neighbor that is linked to everything, such as planta, says little. */
function getSpecificity({ logLinkCount, frequency }: WordNode): number {
  return (frequency > 0 ? 1 : UNLISTED_WORD_FACTOR) / logLinkCount;
}

function chooseNeighbors(word: WordNode): Neighbor[] {
  return Array.from(collectEvidence(word), ([target, evidence]) => ({
    target,
    weight: scoreDirectEvidence(evidence) ** STRENGTH_EXPONENT * getSpecificity(target),
  }))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, NEIGHBORHOOD_SIZE - 1)
    .filter(({ target }) => !DEFINING_WORDS.has(target.lemma));
}

/** Each word's strongest links as a sparse unit vector. Typed arrays keep 2 million links small. */
export class Neighborhoods {
  private readonly wordIndexes: Uint32Array;
  private readonly weights: Float32Array;
  /** The vector of `denseWord`, indexed by word. */
  private readonly denseWeights: Float32Array;
  private denseWord: WordNode | undefined;

  constructor(private readonly words: WordNode[]) {
    this.wordIndexes = new Uint32Array(words.length * NEIGHBORHOOD_SIZE);
    this.weights = new Float32Array(words.length * NEIGHBORHOOD_SIZE);
    this.denseWeights = new Float32Array(words.length);
    for (const word of words) {
      const neighbors = chooseNeighbors(word);
      const members = [{ target: word, weight: neighbors[0]?.weight || 1 }, ...neighbors];
      const norm = Math.hypot(...members.map(({ weight }) => weight));
      const offset = word.index * NEIGHBORHOOD_SIZE;
      this.wordIndexes.set(
        members.map(({ target }) => target.index),
        offset,
      );
      this.weights.set(
        members.map(({ weight }) => weight / norm),
        offset,
      );
    }
  }

  /** Lists `word`, then its neighbors, closest first: at most `count` in all. */
  listMembers(word: WordNode, count = NEIGHBORHOOD_SIZE): Neighbor[] {
    const members: Neighbor[] = [];
    const start = word.index * NEIGHBORHOOD_SIZE;
    for (let offset = start; offset < start + count; offset++) {
      const target = this.words[this.wordIndexes[offset] ?? 0];
      const weight = this.weights[offset];
      if (target && weight) {
        members.push({ target, weight });
      }
    }
    return members;
  }

  /** Returns a discounted cosine between 0 and 1. Consecutive calls with one `word` are fastest. */
  measureSimilarity(word: WordNode, target: WordNode): number {
    this.loadDenseWeights(word);
    let sum = 0;
    let largestTerm = 0;
    const start = target.index * NEIGHBORHOOD_SIZE;
    for (let offset = start; offset < start + NEIGHBORHOOD_SIZE; offset++) {
      const term =
        (this.denseWeights[this.wordIndexes[offset] ?? 0] ?? 0) * (this.weights[offset] ?? 0);
      sum += term;
      largestTerm = Math.max(largestTerm, term);
    }
    return sum - LARGEST_TERM_DISCOUNT * largestTerm;
  }

  private loadDenseWeights(word: WordNode): void {
    if (word === this.denseWord) {
      return;
    }
    for (const { target } of this.denseWord ? this.listMembers(this.denseWord) : []) {
      this.denseWeights[target.index] = 0;
    }
    for (const { target, weight } of this.listMembers(word)) {
      this.denseWeights[target.index] = weight;
    }
    this.denseWord = word;
  }
}
