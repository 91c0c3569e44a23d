import partition from "lodash/partition";
import uniq from "lodash/uniq";

import type { Definition } from "../../contract/definitions";
import type { ThesaurusWord } from "../../contract/words";

/** Groups `words` by sense, in the order of `definitions`, and those without a sense by class. */
export function groupThesaurusWords(words: ThesaurusWord[], definitions: Definition[]) {
  const [wordsWithSense, otherWords] = partition(words, ({ definitionId }) =>
    definitions.some(({ id }) => id === definitionId),
  );
  const senseGroups = definitions
    .map((definition) => ({
      definition,
      words: wordsWithSense.filter(({ definitionId }) => definitionId === definition.id),
    }))
    .filter((group) => group.words.length > 0);
  const classGroups = uniq(otherWords.map((word) => word.class)).map((wordClass) => ({
    wordClass,
    words: otherWords.filter((word) => word.class === wordClass),
  }));
  return { senseGroups, classGroups };
}
