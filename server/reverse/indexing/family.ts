import memoize from "lodash/memoize";

import { differsByNegativePrefix, listStems, sharesStem } from "../../lexicon/relations/word-stems";
import { SparseMatrix } from "./sparse-matrix";

const ROOT_LENGTH = 4;

/**
 * Keeps the links between terms that share a stem, except opposites such as feliz and infeliz.
 * The terms of a loose link must also share a root as it is spelled, which pessoa and pescador do not.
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

  function containsRoot(term: number, other: number): boolean {
    return (terms[term] ?? "").includes(roots[other] ?? "");
  }

  function isFamily(firstIndex: number, secondIndex: number): boolean {
    const first = getStemmedWord(firstIndex);
    const second = getStemmedWord(secondIndex);
    return (
      first !== second &&
      sharesStem(first, second) &&
      !differsByNegativePrefix(first.lemma, second.lemma)
    );
  }

  const rootLinks = links.loose.map((_, row, column) =>
    Number(containsRoot(row, column) || containsRoot(column, row)),
  );
  return SparseMatrix.sum(rootLinks.shape, [
    [links.derivational, 1],
    [rootLinks, 1],
  ]).map((_, row, column) => Number(isFamily(row, column)));
}
