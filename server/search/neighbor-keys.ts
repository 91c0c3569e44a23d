import flatMap from "lodash/flatMap";
import range from "lodash/range";

import { parseWordList } from "../portuguese/word-list";

const LETTERS = "abcdefghijklmnopqrstuvwxyz".split("");

/** Spellings of one sound that differ by more than one letter. */
const SAME_SOUND_GROUPS = parseWordList("ss,c,x,sc,xc ch,x am,ao qu,c,k oes,aos,aes").map((group) =>
  group.split(","),
);

/** How far an r moves in speech: estrupo, largato. */
const MAX_R_SHIFT = 3;

function replaceRange(text: string, start: number, length: number, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(start + length);
}

function listLetterEdits(key: string, index: number): string[] {
  const head = key.slice(0, index);
  const tail = key.slice(index);
  const tailAfterLetter = tail.slice(1);
  return [
    head + tailAfterLetter,
    replaceRange(key, index, 2, key.charAt(index + 1) + key.charAt(index)),
    ...LETTERS.map((letter) => head + letter + tail),
    ...LETTERS.map((letter) => head + letter + tailAfterLetter),
  ];
}

function listSoundEdits(key: string, index: number): string[] {
  return SAME_SOUND_GROUPS.flatMap((group) =>
    group
      .filter((typed) => key.startsWith(typed, index))
      .flatMap((typed) => group.map((other) => replaceRange(key, index, typed.length, other))),
  );
}

function listRShifts(key: string, index: number): string[] {
  if (key[index] !== "r") {
    return [];
  }
  const keyWithoutR = replaceRange(key, index, 1, "");
  return range(Math.max(0, index - MAX_R_SHIFT), index + MAX_R_SHIFT + 1).map((newIndex) =>
    replaceRange(keyWithoutR, newIndex, 0, "r"),
  );
}

/** Lists the search keys that one typing or phonetic error would turn into `key`. Some repeat. */
export function listNeighborKeys(key: string): string[] {
  // lodash's flatMap is three times as fast as V8's on these hundreds of keys.
  return flatMap(range(key.length + 1), (index) => [
    ...listLetterEdits(key, index),
    ...listSoundEdits(key, index),
    ...listRShifts(key, index),
  ]).filter((neighborKey) => neighborKey !== key);
}
