import uniq from "lodash/uniq";

import type { WordClass } from "../../../../contract/grammar";
import { WORD_ID_LENGTH } from "../../../../contract/limits";
import { cleanLemma } from "../../../../contract/text";
import { applyBrazilianAccents } from "../../../portuguese/brazilian-accents";
import { classifySpellingVariant } from "../../../portuguese/spelling-variants";
import { readLines } from "../read-lines";
import { cleanEtymology } from "./clean-text";
import { getGender, getTransitivity, getWordClass } from "./grammar";
import { parseSense } from "./parse-sense";
import {
  LINK_LIST_NAMES,
  type RawLink,
  type RawRecord,
  type WikcionarioEntry,
  type WikcionarioRow,
  type WikcionarioSense,
} from "./types";

/** Returns undefined for no words, so that the stored row omits the list. */
function listLinkedWords(links: RawLink[] = []): string[] | undefined {
  const words = links.map(({ word }) => applyBrazilianAccents(cleanLemma(word)));
  return words.length > 0 ? uniq(words) : undefined;
}

/** `senseIndex` starts at 1; 0 selects the links that belong to no sense. */
function getThesaurusLinks(record: RawRecord, senseIndex: number) {
  const isInSense = (link: RawLink) => (link.sense_index ?? 0) === senseIndex;
  return {
    synonyms: listLinkedWords(record.synonyms?.filter(isInSense)),
    antonyms: listLinkedWords(record.antonyms?.filter(isInSense)),
  };
}

function getRecordLinks(record: RawRecord): WikcionarioEntry["links"] {
  const lists = LINK_LIST_NAMES.map((name) => [name, listLinkedWords(record[name])]);
  return { ...Object.fromEntries(lists), ...getThesaurusLinks(record, 0) };
}

function* parseRecord(
  record: RawRecord,
  wordClass: WordClass,
  isInlineExpression: boolean,
): Generator<WikcionarioRow> {
  const word = cleanLemma(record.word);
  const lemma = applyBrazilianAccents(word);
  const isFormRecord = record.tags?.includes("form-of") ?? false;
  const senses: WikcionarioSense[] = [];

  for (const [index, rawSense] of (record.senses ?? []).entries()) {
    const { sense, form } = parseSense(rawSense, word, wordClass);
    if (form) {
      yield form;
    }
    if (sense && !isFormRecord) {
      senses.push({ ...sense, ...getThesaurusLinks(record, index + 1) });
    }
  }
  if (senses.length === 0 || lemma === "" || lemma.length > WORD_ID_LENGTH.max) {
    return;
  }
  const respellingReason = lemma === word ? null : classifySpellingVariant(word, lemma);
  if (respellingReason) {
    yield { kind: "form", form: word, lemma, class: wordClass, reason: respellingReason };
  }
  yield {
    kind: "entry",
    lemma,
    class: wordClass,
    gender: wordClass === "substantivo" ? getGender(record) : null,
    transitivity: wordClass === "verbo" ? getTransitivity(record) : [],
    isPluralOnly: record.tags?.includes("plural") ?? false,
    isFallback: isInlineExpression || lemma !== word,
    senses,
    links: getRecordLinks(record),
    etymology: cleanEtymology(record.etymology_texts ?? []),
  };
}

export async function* readWikcionario(filePath: string): AsyncGenerator<WikcionarioRow> {
  for await (const line of readLines(filePath)) {
    const record: RawRecord = JSON.parse(line);
    // Verb forms come from our conjugator, which has the ones that Wikcionário lacks.
    const isVerbForm = record.pos === "verb" && record.tags?.includes("form-of");
    const wordClass = record.lang_code === "pt" && !isVerbForm && getWordClass(record);
    if (!wordClass) {
      continue;
    }
    yield* parseRecord(record, wordClass, false);
    for (const { word, senses } of record.expressions ?? []) {
      yield* parseRecord({ word, pos: "phrase", senses }, "expressão", true);
    }
  }
}
