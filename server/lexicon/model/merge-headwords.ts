import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";

import { groupToMap } from "../../group-to-map";
import { parseSyllableNotation, splitSyllables } from "../../portuguese/syllables";
import type { OwnEntry } from "../own-entries/entry-schema";
import type { WikcionarioEntry } from "../readers/wikcionario/types";
import type { Headword, Sense } from "./lexicon";

const NO_WORDS: string[] = [];

function listOwnSenses(entry: OwnEntry): Sense[] {
  return entry.senses.map((sense) => ({
    definitionId: "",
    source: "verbete",
    key: sense.key,
    text: sense.text,
    example: sense.example,
    exampleCredit: null,
    class: sense.class,
    gender: sense.gender ?? null,
    transitivity: sense.transitivity ?? [],
    isPluralOnly: sense.isPluralOnly ?? false,
    labels: sense.labels,
    reference: null,
    restriction: undefined,
    synonyms: sense.synonyms,
    antonyms: sense.antonyms,
  }));
}

function listWikcionarioSenses(entry: WikcionarioEntry): Sense[] {
  return entry.senses.map((sense) => ({
    definitionId: "",
    source: "wikcionario",
    key: null,
    text: sense.text,
    example: sense.example ?? null,
    exampleCredit: sense.exampleCredit ?? null,
    class: entry.class,
    gender: entry.gender,
    transitivity: entry.transitivity,
    isPluralOnly: entry.isPluralOnly,
    labels: sense.labels,
    reference: sense.reference ?? null,
    restriction: sense.restriction,
    synonyms: sense.synonyms ?? NO_WORDS,
    antonyms: sense.antonyms ?? NO_WORDS,
  }));
}

function createHeadword(
  lemma: string,
  ownEntry: OwnEntry | null,
  entries: WikcionarioEntry[],
): Headword {
  const primaryEntries = entries.filter((entry) => !entry.isFallback);
  const usedEntries = primaryEntries.length > 0 ? primaryEntries : entries;
  const senses = uniqBy(
    [...(ownEntry ? listOwnSenses(ownEntry) : []), ...usedEntries.flatMap(listWikcionarioSenses)],
    (sense) => sense.key ?? `${sense.class} ${sense.text}`,
  );
  return {
    lemma,
    senses,
    classes: uniq(senses.map((sense) => sense.class)),
    frequency: 0,
    syllables: ownEntry?.syllables
      ? parseSyllableNotation(ownEntry.syllables)
      : splitSyllables(lemma),
    isOffensive: false,
    isLowPriority: false,
    forms: [],
    ownEntry,
    wikcionarioRecords: usedEntries.map((entry) => ({
      class: entry.class,
      links: entry.links,
      etymology: entry.etymology,
    })),
  };
}

/** Respelling turns "econômico: o mesmo que económico" into a sense that points to its own word. */
function removeSelfReferences(entry: WikcionarioEntry): WikcionarioEntry[] {
  const senses = entry.senses.filter((sense) => sense.reference !== entry.lemma);
  return senses.length > 0 ? [{ ...entry, senses }] : [];
}

/** Sets to null every `reference` that is not in `headwords`. */
export function clearDanglingReferences(headwords: Map<string, Headword>): void {
  for (const { senses } of headwords.values()) {
    for (const sense of senses) {
      if (sense.reference !== null && !headwords.has(sense.reference)) {
        sense.reference = null;
      }
    }
  }
}

/** Merges the entries of both sources by lemma. Senses are not yet ordered and have no ids. */
export function mergeHeadwords(
  ownEntries: OwnEntry[],
  wikcionarioEntries: WikcionarioEntry[],
): Map<string, Headword> {
  const ownEntryByLemma = new Map(ownEntries.map((entry) => [entry.lemma, entry]));
  const entriesByLemma = groupToMap(
    wikcionarioEntries.flatMap(removeSelfReferences),
    (entry) => entry.lemma,
  );
  const headwords = new Map<string, Headword>();
  for (const lemma of new Set([...ownEntryByLemma.keys(), ...entriesByLemma.keys()])) {
    const ownEntry = ownEntryByLemma.get(lemma) ?? null;
    headwords.set(lemma, createHeadword(lemma, ownEntry, entriesByLemma.get(lemma) ?? []));
  }
  return headwords;
}
