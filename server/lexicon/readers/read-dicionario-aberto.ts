import { SaxesParser } from "saxes";

import type { Gender, WordClass } from "../../../contract/grammar";
import { cleanLemma, cleanText } from "../../../contract/text";
import { readZipTexts } from "./read-zip";

type Grammar = { class: WordClass | null; gender: Gender | null };

/** In the spelling of 1913. `usage` holds the source's abbreviations, such as "Bras. Deprec.". */
export type HistoricalSense = Grammar & { text: string; usage: string };
type HistoricalEntry = { lemma: string; senses: HistoricalSense[] };

const LETTER_FILE_NAME = /(^|\/)[A-Z]\.xml$/;

const GRAMMAR_RULES: [abbreviation: RegExp, wordClass: WordClass, gender?: Gender][] = [
  [/^m\.\W+(e |ou )?f\./, "substantivo", "common"],
  [/^m\b/, "substantivo", "masculine"],
  [/^f\b/, "substantivo", "feminine"],
  [/^adj/, "adjetivo"],
  [/^adv/, "advérbio"],
  [/^v\b/, "verbo"],
  [/^interj/, "interjeição"],
  [/^loc/, "expressão"],
  [/^pron/, "pronome"],
  [/^prep/, "preposição"],
  [/^conj/, "conjunção"],
  [/^(pref|suf)/, "afixo"],
];

function parseGrammar(abbreviation: string): Grammar {
  const rule = GRAMMAR_RULES.find(([pattern]) => pattern.test(abbreviation.trim().toLowerCase()));
  return { class: rule?.[1] ?? null, gender: rule?.[2] ?? null };
}

/** Splits a `def` element into its meanings, one a line, without citations or etymology notes. */
function parseMeanings(definition: string): string[] {
  return definition
    .split("\n")
    .map((line) =>
      cleanText(line)
        .replaceAll("_", "")
        .replace(/^\(V\. ([^)]+)\)\.?$/, "O mesmo que $1.")
        .replace(/:? ?(«|\(?\bC[fp]\. |\(V\. ).*$/, "")
        .replace(/\^\d/g, "")
        .replace(/[.,;: ]*$/, "."),
    )
    .filter((meaning) => /^\p{Lu}/u.test(meaning));
}

function parseEntries(xml: string): HistoricalEntry[] {
  const entries: HistoricalEntry[] = [];
  // A sense without a gramGrp element has the grammar of the sense before it.
  let grammar = parseGrammar("");
  let usage = "";
  let text = "";

  const closeHandlers: Record<string, () => void> = {
    orth: () => {
      entries.push({
        lemma: cleanLemma(text.replace("!", "").replace("...", "-")).toLowerCase(),
        senses: [],
      });
      grammar = parseGrammar("");
    },
    gramGrp: () => {
      grammar = parseGrammar(text);
    },
    usg: () => {
      usage = cleanText(`${usage} ${text}`);
    },
    def: () => {
      const senses = parseMeanings(text).map((meaning) => ({ ...grammar, text: meaning, usage }));
      entries.at(-1)?.senses.push(...senses);
      usage = "";
    },
  };

  const parser = new SaxesParser();
  parser.on("opentag", ({ name }) => {
    if (name in closeHandlers) {
      text = "";
    }
  });
  parser.on("text", (content) => {
    text += content;
  });
  parser.on("closetag", ({ name }) => closeHandlers[name]?.());
  parser.write(xml).close();
  return entries;
}

export async function* readDicionarioAberto(filePath: string): AsyncGenerator<HistoricalEntry> {
  for await (const xml of readZipTexts(filePath, LETTER_FILE_NAME)) {
    yield* parseEntries(xml).filter((entry) => entry.senses.length > 0);
  }
}
