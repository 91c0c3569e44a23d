import { WORD_CLASSES, type WordClass } from "../../contract/grammar";

/** What a posting repeats of its word, so that candidates are filtered and ranked without a join. */
export type PostingWord = {
  /** Identifies the word by one of its definitions: a new word has no number until the import writes it. */
  anchorId: number;
  /** The score that the word has before any term matches. */
  prior: number;
  initialCode: number;
  /** A bit per class of the word, and PERSON_TRAIT. */
  traits: number;
};

/** How strongly a term suggests a word: about 1 for a term of its main sense. */
type Strengths = { definitionStrength: number; contextStrength: number };
export type Posting = PostingWord & Strengths;

export const POSTING_BYTES = 10;
const OFFSETS = {
  anchorId: 0,
  traits: 4,
  initialCode: 6,
  prior: 7,
  definitionStrength: 8,
  contextStrength: 9,
};

/** The bit after those of the classes. It marks a word with a sense that names a person. */
export const PERSON_TRAIT = 1 << WORD_CLASSES.length;

const PRIOR_SCALE = 10;
const STRENGTH_SCALE = 50;
const MAX_BYTE = 255;

export function getClassTraits(classes: WordClass[]): number {
  return classes.reduce((mask, wordClass) => mask | (1 << WORD_CLASSES.indexOf(wordClass)), 0);
}

export function getInitialCode(normalizedText: string): number {
  return Math.min(normalizedText.charCodeAt(0), MAX_BYTE);
}

function encodeStrength(strength: number): number {
  return Math.min(Math.round(strength * STRENGTH_SCALE), MAX_BYTE);
}

/** Writes record number `index` of `buffer`. */
export function writePosting(
  buffer: Buffer,
  index: number,
  word: PostingWord,
  strengths: Strengths,
): void {
  const start = index * POSTING_BYTES;
  buffer.writeUInt32BE(word.anchorId, start + OFFSETS.anchorId);
  buffer.writeUInt16BE(word.traits, start + OFFSETS.traits);
  buffer.writeUInt8(word.initialCode, start + OFFSETS.initialCode);
  buffer.writeInt8(Math.round(word.prior * PRIOR_SCALE), start + OFFSETS.prior);
  buffer.writeUInt8(
    encodeStrength(strengths.definitionStrength),
    start + OFFSETS.definitionStrength,
  );
  buffer.writeUInt8(encodeStrength(strengths.contextStrength), start + OFFSETS.contextStrength);
}

export function forEachPosting(buffer: Buffer, visit: (posting: Posting) => void): void {
  const view = new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
  for (let start = 0; start < buffer.length; start += POSTING_BYTES) {
    visit({
      anchorId: view.getUint32(start + OFFSETS.anchorId),
      traits: view.getUint16(start + OFFSETS.traits),
      initialCode: view.getUint8(start + OFFSETS.initialCode),
      prior: view.getInt8(start + OFFSETS.prior) / PRIOR_SCALE,
      definitionStrength: view.getUint8(start + OFFSETS.definitionStrength) / STRENGTH_SCALE,
      contextStrength: view.getUint8(start + OFFSETS.contextStrength) / STRENGTH_SCALE,
    });
  }
}
