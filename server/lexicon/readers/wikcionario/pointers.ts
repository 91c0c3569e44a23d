import type { FormAnalysis, WordClass } from "../../../../contract/grammar";
import { cleanLemma } from "../../../../contract/text";
import { classifySpellingVariant } from "../../../portuguese/spelling-variants";

/** A sense that only points to `target`: as a form of it, or as a synonym when `reason` is null. */
export type Pointer = { target: string; reason: FormAnalysis["reason"] | null };

const TARGET = String.raw`:? ["“]?([\p{L}\d' -]+?)["”]?(?: ?[(,;:/].*| ou .*)?\.?$`;
const OF = "(?:de|d[oa] (?:substantivo|adjetivo|prenome|pronome|sufixo|particípio))";

function buildPointerPattern(introduction: string): RegExp {
  return new RegExp(`^(?:${introduction})${TARGET}`, "iu");
}

const INFLECTION_RULES: [pattern: RegExp, reason: FormAnalysis["reason"]][] = [
  [
    buildPointerPattern(`(?:forma )?(?:feminin[oa] plural|plural (?:do )?feminin[oa]) ${OF}`),
    "feminine-plural",
  ],
  [buildPointerPattern(`(?:forma |masculino )?plural (?:masculino )?${OF}`), "plural"],
  [buildPointerPattern(`(?:forma (?:flexionada )?)?feminin[oa] (?:singular )?${OF}`), "feminine"],
  [
    buildPointerPattern(`(?:forma |plural )?diminutiv[oa] (?:plural |irregular )?${OF}`),
    "diminutive",
  ],
  [
    buildPointerPattern(`(?:forma |plural )?aumentativ[oa] (?:plural |irregular )?${OF}`),
    "augmentative",
  ],
  [
    buildPointerPattern(`(?:grau )?superlativo (?:(?:absoluto|sintético|feminino|plural) )*${OF}`),
    "superlative",
  ],
  [
    buildPointerPattern(
      "(?:(?:orto)?grafia|forma) (?:antiga|arcaica|obsoleta)(?: \\(.*\\))? (?:de|para)|ortografia .* Camões (?:no lugar de|por)",
    ),
    "old-spelling",
  ],
];

const SYNONYM_POINTER = buildPointerPattern(
  "(?:o )?mesmo que|vide|(?:variante|variação)(?: ortográfica| gráfica)? de|(?:grafia|forma) alternativa (?:de|para)",
);
/** In a verb's definition, "ver" is the verb itself. */
const SEE_POINTER = buildPointerPattern("ver|veja");

const VERB_FORM =
  /^(?:(?:primeira|segunda|terceira|[123]\.?ª) pessoa d.* verbo|(?:gerúndio|particípio)(?: \S+){0,2} (?:do verbo|de)) \S+$/i;

export function isVerbFormGloss(text: string): boolean {
  return VERB_FORM.test(text);
}

/** Returns the pointer that `text`, a gloss of `word`, consists of, or null for a real definition. */
export function parsePointer(word: string, wordClass: WordClass, text: string): Pointer | null {
  for (const [pattern, reason] of INFLECTION_RULES) {
    const target = pattern.exec(text)?.[1];
    if (target) {
      return { target: cleanLemma(target), reason };
    }
  }
  const synonym = SYNONYM_POINTER.exec(text)?.[1];
  const target = synonym ?? SEE_POINTER.exec(text)?.[1];
  if (!target) {
    return null;
  }
  const reason = classifySpellingVariant(word, target);
  const isVerbal =
    wordClass === "verbo" || (wordClass === "expressão" && /^\S+[aei]r(-se)? /.test(word));
  return synonym || reason || !isVerbal ? { target: cleanLemma(target), reason } : null;
}
