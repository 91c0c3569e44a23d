import { removeAccents } from "../../../contract/text";
import { applyBrazilianAccents } from "../../portuguese/brazilian-accents";
import { isUnadaptedLoanword } from "../../portuguese/loanwords";
import { getExactPhoneticKey } from "../../portuguese/phonetics";
import { isSpellingVariant } from "../../portuguese/spelling-variants";
import type {
  WikcionarioEntry,
  WikcionarioForm,
  WikcionarioRow,
} from "../readers/wikcionario/types";

/** A c that is silent wherever a more frequent spelling without it exists: director, colecção. */
const SILENT_C = /(?<=[ae])c(?=ção|cion|tor|tiv|tual|tr)/;
/** Bebé, comité. A monosyllable is another word: sé, sê. */
const EUROPEAN_FINAL_E = /(?<=...)é$/;
const MIN_PREFERENCE_RATIO = 5;

/** Returns X if `entry` says only "o mesmo que X" and sounds like X: majestade for magestade. */
function findHomophoneReference({ lemma, senses }: WikcionarioEntry): string | undefined {
  const target = senses[0]?.reference;
  const isHomophone =
    target !== undefined &&
    senses.every(({ reference }) => reference === target) &&
    !lemma.endsWith(".") &&
    !isUnadaptedLoanword(lemma) &&
    getExactPhoneticKey(lemma) === getExactPhoneticKey(target);
  return isHomophone ? target : undefined;
}

/** Old texts write ss for ç and omit accents (assucar). The ss alone may be another word: cassar. */
function indexByOldSpelling(lemmas: string[]): Map<string, string> {
  const accentedLemmas = lemmas.filter((lemma) => lemma.includes("ç") && /[áéíóúâêô]/.test(lemma));
  return new Map(accentedLemmas.map((lemma) => [removeAccents(lemma.replace("ç", "ss")), lemma]));
}

function createSpellingForm(
  entry: WikcionarioEntry,
  lemma: string,
  reason: WikcionarioForm["reason"],
): WikcionarioForm {
  return { kind: "form", form: entry.lemma, lemma, class: entry.class, reason };
}

/**
 * Makes the spelling that Brazil uses the headword. Wikcionário redirects hobby to hóbi and cacto to
 * cato, and gives director an entry beside diretor.
 */
export function chooseSpellings(
  rows: WikcionarioRow[],
  tokenFrequencies: Map<string, number>,
): WikcionarioRow[] {
  const entryByLemma = new Map(
    rows.filter((row) => row.kind === "entry").map((entry) => [entry.lemma, entry]),
  );
  const isPreferred = (spelling: string, other: string) =>
    (tokenFrequencies.get(spelling) ?? 0) >
    MIN_PREFERENCE_RATIO * (tokenFrequencies.get(other) ?? 0);

  const lemmaByOldSpelling = indexByOldSpelling([...entryByLemma.keys()]);

  function findCurrentSpelling(entry: WikcionarioEntry): string | undefined {
    if (tokenFrequencies.has(entry.lemma.toLowerCase())) {
      return undefined;
    }
    const lemma = findHomophoneReference(entry) ?? lemmaByOldSpelling.get(entry.lemma);
    return lemma && entryByLemma.has(lemma) && tokenFrequencies.has(lemma) ? lemma : undefined;
  }

  function respellEntry(entry: WikcionarioEntry): WikcionarioRow {
    const currentSpelling = findCurrentSpelling(entry);
    if (currentSpelling) {
      return createSpellingForm(entry, currentSpelling, "old-spelling");
    }
    const lemma = entry.lemma.replace(SILENT_C, "").replace(EUROPEAN_FINAL_E, "ê");
    return entryByLemma.has(lemma) && isPreferred(lemma, entry.lemma)
      ? createSpellingForm(entry, lemma, "european-spelling")
      : entry;
  }

  function promoteForm(row: WikcionarioForm): WikcionarioRow {
    const target = entryByLemma.get(row.lemma);
    // Many of the list's subtitles predate the 1990 agreement, so idéia outnumbers ideia in it.
    const isCurrentSpelling =
      applyBrazilianAccents(row.form) === row.form && !SILENT_C.test(row.form);
    return target && isSpellingVariant(row) && isCurrentSpelling && isPreferred(row.form, row.lemma)
      ? { ...target, lemma: row.form, isFallback: true }
      : row;
  }

  return rows.map((row) => (row.kind === "entry" ? respellEntry(row) : promoteForm(row)));
}
