import { parseWordList } from "./word-list";

/** Costs are integer hundredths of an edit, so that equal distances compare as equal. */
const FULL_COST = 100;
const SAME_SOUND_COST = 55;
const SIMILAR_SOUND_COST = 70;
const NEIGHBOR_KEY_COST = 75;
const TRANSPOSITION_COST = 60;
/** A text has far fewer ways to lose a letter than to gain one, so each of them is likelier. */
const OMISSION_COST = 60;

const SAME_SOUND_PAIRS = parseWordList("sz sc sx cz cx xz gj lu lr mn ei ou ck cq kq iy uw vw");
const SIMILAR_SOUND_PAIRS = parseWordList("lo hi bv fv td pb cg jx");
const KEYBOARD_ROWS = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];

/** Characters that writers often add or omit, by context. The cheapest match applies. */
const WEAK_CHARACTERS: [pattern: RegExp, cost: number][] = [
  [/[ '-]/g, 20],
  // Doubled letters and sibilant digraphs: pasarinho, nacer, eceto.
  [/(?<=(.))\1|[sx](?=c[ei])|(?<=[sx])c(?=[ei])/g, 30],
  [/h/g, 35],
  // Under half an edit, so that moving an r costs less than one: estrupo, largato.
  [/(?<=[bcdfgptv])r|r(?![aeiou])/g, 48],
  // Glides and stray nasals: caxa, mendingo.
  [/(?<=[aeou])i|(?<=o)u|(?<=[aeiou])[mn](?![aeiouh])/g, 55],
  // Epenthetic vowels, rising glides and other codas: adevogado, salaro, supertição.
  [/(?<=[bdpt])[ei](?=[cjmnstv])|i(?=[aeo])|(?<=[gq])u|[bcpls](?=[^aeiouhlr])/g, 70],
];

const ASCII_SIZE = 128;

function listNeighborKeyPairs(): string[] {
  return KEYBOARD_ROWS.flatMap((row, rowIndex) => {
    const rowBelow = KEYBOARD_ROWS[rowIndex + 1] ?? "";
    return row.split("").flatMap((key, column) => {
      const neighbors = [row[column + 1], rowBelow[column - 1], rowBelow[column]];
      return neighbors.flatMap((neighbor) => (neighbor ? [key + neighbor] : []));
    });
  });
}

function buildSubstitutionCosts(): Uint8Array {
  const costs = new Uint8Array(ASCII_SIZE * ASCII_SIZE).fill(FULL_COST);
  const groupsByDescendingCost: [pairs: string[], cost: number][] = [
    [listNeighborKeyPairs(), NEIGHBOR_KEY_COST],
    [SIMILAR_SOUND_PAIRS, SIMILAR_SOUND_COST],
    [SAME_SOUND_PAIRS, SAME_SOUND_COST],
  ];
  for (const [pairs, cost] of groupsByDescendingCost) {
    for (const pair of pairs) {
      costs[pair.charCodeAt(0) * ASCII_SIZE + pair.charCodeAt(1)] = cost;
      costs[pair.charCodeAt(1) * ASCII_SIZE + pair.charCodeAt(0)] = cost;
    }
  }
  return costs;
}

const SUBSTITUTION_COSTS = buildSubstitutionCosts();

function getSubstitutionCost(firstCode: number, secondCode: number): number {
  if (firstCode === secondCode) {
    return 0;
  }
  if (firstCode >= ASCII_SIZE || secondCode >= ASCII_SIZE) {
    return FULL_COST;
  }
  return SUBSTITUTION_COSTS[firstCode * ASCII_SIZE + secondCode] ?? FULL_COST;
}

/** Lists the cost of inserting or deleting each character of `text`, at most `maxCost`. */
function listGapCosts(text: string, maxCost: number): number[] {
  const costs = text.split("").map(() => maxCost);
  for (const [pattern, cost] of WEAK_CHARACTERS) {
    for (const { index } of text.matchAll(pattern)) {
      costs[index] = Math.min(cost, getCost(costs, index));
    }
  }
  return costs;
}

function getCost(costs: number[], index: number): number {
  return costs[index] ?? Infinity;
}

/**
 * Measures the weighted Damerau-Levenshtein distance from `candidate` to `typed`, both normalized.
 * An arbitrary edit costs 1; one that is likely by ear or by finger costs less.
 */
export function measureSpellingDistance(typed: string, candidate: string): number {
  const deletionCosts = listGapCosts(typed, FULL_COST);
  const insertionCosts = listGapCosts(candidate, OMISSION_COST);

  let secondPreviousRow: number[] = [];
  let previousRow = [0];
  for (const [column, insertionCost] of insertionCosts.entries()) {
    previousRow.push(getCost(previousRow, column) + insertionCost);
  }

  for (const [index, deletionCost] of deletionCosts.entries()) {
    const row = [getCost(previousRow, 0) + deletionCost];
    for (let column = 0; column < candidate.length; column++) {
      const substitutionCost = getSubstitutionCost(
        typed.charCodeAt(index),
        candidate.charCodeAt(column),
      );
      const isTransposition =
        index > 0 &&
        column > 0 &&
        typed[index] === candidate[column - 1] &&
        typed[index - 1] === candidate[column];
      row.push(
        Math.min(
          getCost(previousRow, column) + substitutionCost,
          getCost(previousRow, column + 1) + deletionCost,
          getCost(row, column) + getCost(insertionCosts, column),
          isTransposition ? getCost(secondPreviousRow, column - 1) + TRANSPOSITION_COST : Infinity,
        ),
      );
    }
    secondPreviousRow = previousRow;
    previousRow = row;
  }
  return getCost(previousRow, candidate.length) / FULL_COST;
}
