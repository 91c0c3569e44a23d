import type { Lexicon } from "../model/lexicon";
import type { WordGraph, WordNode } from "./word-graph";
import { sharesStem } from "./word-stems";

/** "De em- + pilha + -ar." or "Deverbal de taxar.", but not "Do latim …". */
const NATIVE_ETYMOLOGY = /^(?:De|Do verbo|(?:Deverbal|Deriva|Particípio)[\p{L} ]*? de) ([^.;,]+)/u;
/** The relations of ptlkb that hold between a base and its derivative: vender causes venda. */
const DERIVATIONAL_RELATION =
  /^(DIZ_SE|ACCAO_QUE_CAUSA|MANEIRA|DEVIDO_A|TEM_|PRODUTOR|FINALIDADE)|PROPRIEDADE/;
const MIN_CONFIRMING_SENSE_WEIGHT = 0.4;

function listEtymologyBases({ headword }: WordNode, graph: WordGraph): WordNode[] {
  const record = headword.wikcionarioRecords.find((item) => item.class === headword.classes[0]);
  const formula = NATIVE_ETYMOLOGY.exec(record?.etymology ?? "")?.[1] ?? "";
  return formula
    .replace(/[()]/g, "")
    .replace(/a \+ -mente/, "o")
    .split(" ")
    .flatMap((token) => graph.findByToken(token) ?? []);
}

/** Lists the words that the definitions, etymology or own entry of `word` tie to it. */
function listConfirmedWords(word: WordNode, graph: WordGraph): WordNode[] {
  return [
    ...word.senses.flatMap(({ terms, weight }) =>
      weight >= MIN_CONFIRMING_SENSE_WEIGHT ? terms : [],
    ),
    ...word.vettedLinks.flatMap(({ kind, target }) => (kind === "associated" ? [] : target)),
    ...listEtymologyBases(word, graph),
  ];
}

function linkIfSameStem(first: WordNode | undefined, second: WordNode | undefined): void {
  if (
    first &&
    second &&
    first !== second &&
    sharesStem(first, second) &&
    !first.relatives.includes(second)
  ) {
    first.relatives.push(second);
    second.relatives.push(first);
  }
}

/** Links two words as relatives if they share a stem and a source ties their meanings. */
export function addRelatives(graph: WordGraph, { derivations, triples }: Lexicon): void {
  const { words, findByLemma } = graph;
  for (const word of words) {
    listConfirmedWords(word, graph).forEach((other) => linkIfSameStem(word, other));
  }
  for (const { base, derived } of derivations) {
    linkIfSameStem(findByLemma(base), findByLemma(derived));
  }
  for (const [subject, relation, object] of triples) {
    if (DERIVATIONAL_RELATION.test(relation)) {
      linkIfSameStem(findByLemma(subject), findByLemma(object));
    }
  }
}

/** Lists the relatives of each relative of `word`, if all three share a stem of `minStemLength`. */
export function listDistantRelatives(word: WordNode, minStemLength = 0): WordNode[] {
  return word.relatives.flatMap((relative) => {
    const commonStems = word.stems.filter(
      (stem) => stem.length >= minStemLength && relative.stems.includes(stem),
    );
    return relative.relatives.filter(
      (other) => other !== word && other.stems.some((stem) => commonStems.includes(stem)),
    );
  });
}
