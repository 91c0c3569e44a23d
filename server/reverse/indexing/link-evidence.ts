import { RELATED_KINDS } from "../../../contract/words";
import type { Lexicon, Sense } from "../../lexicon/model/lexicon";
import { parseDefinition } from "../../lexicon/relations/parse-definition";
import type { DefinedWord, WordFinder } from "../../lexicon/relations/word-finder";
import { GROUP_TERMS } from "../group-terms";
import type { Corpus } from "./corpus";
import { findFamilyLinks } from "./family";
import { applySaturation } from "./saturation";
import { getSenseWeight } from "./sense-weight";
import { SparseMatrix } from "./sparse-matrix";

/** How the sources link words. Each matrix has a row and a column per word. */
export type LinkEvidence = {
  synonyms: SparseMatrix;
  antonyms: SparseMatrix;
  broaderWords: SparseMatrix;
  family: SparseMatrix;
  /** The name of the register that the row's word belongs to. */
  registers: SparseMatrix;
  /** Our own entries that list the row's word as related. */
  listingEntries: SparseMatrix;
  /** The other words that those entries list. */
  siblings: SparseMatrix;
};

type Link = [lemma: string, target: string, votes: number];

/** A resource of ptlkb gives 1 vote. */
const VOTES = { verbete: 8, wikcionario: 4, wikcionarioRecord: 2 };
const MIDPOINT_VOTES = { synonyms: 6, antonyms: 3, broaderWords: 1, siblings: 2 };
/** A definition with no clause that starts with a lone word is not worth parsing. */
const LONE_WORD = /(^|[;.] |mesmo que )\S+( \(|[,;.])/;

function buildLinkMatrix(
  { terms, indexesByLemma }: Corpus,
  ...linkLists: Iterable<Link>[]
): SparseMatrix {
  return SparseMatrix.fromEntries({ rowCount: terms.length, columnCount: terms.length }, (add) => {
    for (const links of linkLists) {
      for (const [lemma, targetLemma, votes] of links) {
        const word = indexesByLemma.get(lemma);
        const target = indexesByLemma.get(targetLemma);
        if (word !== undefined && target !== undefined && word !== target) {
          add(word, target, votes);
        }
      }
    }
  });
}

function addReverseLinks(links: SparseMatrix): SparseMatrix {
  return SparseMatrix.sum(links.shape, [
    [links, 1],
    [links.transpose(), 1],
  ]);
}

function* listTripleLinks({ triples }: Lexicon, relationPattern: RegExp): Generator<Link> {
  for (const [subject, relation, object, resourceCount] of triples) {
    if (relationPattern.test(relation)) {
      yield [subject, object, resourceCount];
    }
  }
}

/** Returns a function that lists the synonyms in a definition such as "Rudeza, grosseria." */
function createEquivalentLister(headwords: Lexicon["headwords"]): (sense: Sense) => string[] {
  const finder: WordFinder<DefinedWord> = {
    findByLemma: (lemma) => {
      const classes = headwords.get(lemma)?.classes;
      return classes?.[0] && { lemma, classes, mainClass: classes[0] };
    },
    findByToken: () => undefined,
  };
  return (sense) =>
    LONE_WORD.test(sense.text)
      ? parseDefinition(sense, finder).equivalents.map(({ lemma }) => lemma)
      : [];
}

function* listThesaurusLinks(
  { headwords }: Lexicon,
  kind: "synonyms" | "antonyms",
): Generator<Link> {
  const listEquivalents = createEquivalentLister(headwords);
  for (const { lemma, senses, wikcionarioRecords } of headwords.values()) {
    for (const [position, sense] of senses.entries()) {
      const equivalents = kind === "synonyms" ? listEquivalents(sense) : [];
      for (const target of [...sense[kind], ...equivalents]) {
        yield [lemma, target, VOTES[sense.source] * getSenseWeight(sense, position)];
      }
    }
    for (const target of wikcionarioRecords.flatMap(({ links }) => links[kind] ?? [])) {
      yield [lemma, target, VOTES.wikcionarioRecord];
    }
  }
}

function buildThesaurus(
  lexicon: Lexicon,
  corpus: Corpus,
  kind: "synonyms" | "antonyms",
): SparseMatrix {
  const links = buildLinkMatrix(
    corpus,
    listTripleLinks(lexicon, kind === "synonyms" ? /^SINONIMO/ : /^ANTONIMO/),
    listThesaurusLinks(lexicon, kind),
  );
  // The sources equate the names of some groups with insults.
  const isGroupTerm = corpus.terms.map((term) => GROUP_TERMS.has(term));
  return addReverseLinks(links).map((votes, word, target) =>
    isGroupTerm[word] === isGroupTerm[target] ? applySaturation(votes, MIDPOINT_VOTES[kind]) : 0,
  );
}

function listOwnLinks({ headwords }: Lexicon): Link[] {
  return [...headwords.values()].flatMap(({ lemma, ownEntry }) =>
    ownEntry
      ? RELATED_KINDS.flatMap((kind) => ownEntry[kind]).map((target): Link => [lemma, target, 1])
      : [],
  );
}

/** Lets "gíria para dinheiro" find the slang among the words for money. */
function listSlangLinks({ headwords }: Lexicon): Link[] {
  return [...headwords.values()].flatMap(({ lemma, senses }): Link[] => {
    const position = senses.findIndex(({ labels }) => labels.includes("slang"));
    const sense = senses[position];
    return sense ? [[lemma, "gíria", getSenseWeight(sense, position)]] : [];
  });
}

export function collectLinkEvidence(
  lexicon: Lexicon,
  corpus: Corpus,
  meanings: SparseMatrix,
): LinkEvidence {
  const { shape } = meanings;
  const synonyms = buildThesaurus(lexicon, corpus, "synonyms");
  const listedWords = buildLinkMatrix(corpus, listOwnLinks(lexicon));
  const listingEntries = listedWords.transpose();
  const loose = SparseMatrix.sum(shape, [
    [meanings, 1],
    [synonyms, 1],
  ]);
  const derivational = buildLinkMatrix(
    corpus,
    lexicon.derivations.map(({ base, derived }): Link => [base, derived, 1]),
    listTripleLinks(lexicon, /^(?!SINONIMO|ANTONIMO|HIPERONIMO)/),
    listOwnLinks(lexicon),
  );
  return {
    synonyms,
    antonyms: buildThesaurus(lexicon, corpus, "antonyms"),
    broaderWords: buildLinkMatrix(corpus, listTripleLinks(lexicon, /^HIPERONIMO/))
      .transpose()
      .map((votes) => applySaturation(votes, MIDPOINT_VOTES.broaderWords)),
    family: addReverseLinks(findFamilyLinks(corpus.terms, { derivational, loose })),
    registers: buildLinkMatrix(corpus, listSlangLinks(lexicon)),
    listingEntries,
    siblings: SparseMatrix.fromRows(shape, (word, { addRow }) =>
      listingEntries.forEachInRow(word, (entry) => addRow(listedWords, entry, 1)),
    ).map((votes) => applySaturation(votes, MIDPOINT_VOTES.siblings)),
  };
}
