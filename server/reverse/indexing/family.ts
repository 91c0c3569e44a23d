import memoize from "lodash/memoize";

import { differsByNegativePrefix, listStems, sharesStem } from "../../lexicon/relations/word-stems";
import { SparseMatrix } from "./sparse-matrix";

const ROOT_LENGTH = 4;

/**
 * Keeps the links between terms that share a stem, except opposites such as feliz and infeliz.
 * The terms of a loose link must also share a root as it is spelled: pessoa defines pescador.
 */
export function findFamilyLinks(
  terms: string[],
  links: { derivational: SparseMatrix; loose: SparseMatrix },
): SparseMatrix {
  const roots = terms.map((term) => term.replace(/(?<=...)[aeio]r?$/, "").slice(0, ROOT_LENGTH));
  const getStemmedWord = memoize((index: number) => {
    const lemma = terms[index] ?? "";
    return { lemma, stems: listStems(lemma) };
  });
  const containsRoot = (term: number, other: number) => terms[term]?.includes(roots[other] ?? "");

  const candidates = SparseMatrix.sum(links.loose.shape, [
    [links.derivational, 1],
    [
      links.loose.map((_, row, column) =>
        containsRoot(row, column) || containsRoot(column, row) ? 1 : 0,
      ),
      1,
    ],
  ]);
  return candidates.map((_, row, column) => {
    const first = getStemmedWord(row);
    const second = getStemmedWord(column);
    return row !== column &&
      sharesStem(first, second) &&
      !differsByNegativePrefix(first.lemma, second.lemma)
      ? 1
      : 0;
  });
}
