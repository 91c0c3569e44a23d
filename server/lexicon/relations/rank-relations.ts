import uniqBy from "lodash/uniqBy";

import type { Relation } from "../../database/tables/relations";
import type { Candidate } from "./evidence";
import { rankRelated } from "./rank-related";
import { rankThesaurus } from "./rank-thesaurus";
import type { WordNode } from "./word-graph";

/** Ranks the synonyms, antonyms and related words of `word`. No target occurs twice. */
export function rankRelations(word: WordNode, candidates: Candidate[]): Relation[] {
  const thesaurus = [
    ...rankThesaurus(word, candidates, "antonym"),
    ...rankThesaurus(word, candidates, "synonym"),
  ];
  const thesaurusIds = new Set(thesaurus.map(({ id }) => id));
  const related = rankRelated(
    word,
    candidates.filter(({ target }) => !thesaurusIds.has(target.lemma)),
  );
  // Wikcionário has both "amigo da onça" and "amigo-da-onça".
  return uniqBy([...thesaurus, ...related], ({ id }) => id.replace(/[ -]/g, ""));
}
