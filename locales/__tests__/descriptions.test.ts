import type { ClassGrammar, FormAnalysis, Mood, Person, Tense } from "../../contract/grammar";
import { describeForm } from "../describe-form";
import { describeGrammar } from "../describe-grammar";
import { i18n } from "../i18n";

function createAnalysis(mood: Mood, tense: Tense, person: Person | null): FormAnalysis {
  return { reason: "conjugation", verbCell: { mood, tense, person } };
}

function createGrammar(fields: Partial<ClassGrammar>): ClassGrammar {
  const defaults = { gender: null, transitivity: [], verbType: null, plurals: [], feminine: null };
  return { class: "substantivo", ...defaults, ...fields };
}

test.each<[string, FormAnalysis[]]>([
  ["1.ª pessoa do plural, pretérito perfeito", [createAnalysis("indicative", "preterite", "1p")]],
  [
    "1.ª e 3.ª pessoas do singular, presente do subjuntivo",
    [
      createAnalysis("subjunctive", "present", "1s"),
      createAnalysis("subjunctive", "present", "3s"),
    ],
  ],
  [
    "1.ª pessoa do plural, presente; 1.ª pessoa do plural, pretérito perfeito",
    [
      createAnalysis("indicative", "present", "1p"),
      createAnalysis("indicative", "preterite", "1p"),
    ],
  ],
  ["particípio", [createAnalysis("participle", "past", null)]],
  [
    "infinitivo, com pronome",
    [{ ...createAnalysis("infinitive", "impersonal", null), reason: "clitic" }],
  ],
  ["diminutivo", [{ reason: "diminutive", verbCell: null }]],
])("describeForm returns %s", (expected, analyses) => {
  expect(describeForm(i18n.getFixedT("pt", "morphology"), analyses)).toBe(expected);
});

test.each<[string, Partial<ClassGrammar>[]]>([
  ["substantivo masculino · pl.\u00a0pães", [{ gender: "masculine", plurals: ["pães"] }]],
  [
    "verbo regular · transitivo, intransitivo",
    [{ class: "verbo", verbType: "regular", transitivity: ["transitive", "intransitive"] }],
  ],
  [
    "adjetivo · pl.\u00a0bons · fem.\u00a0boa · substantivo masculino",
    [
      { class: "adjetivo", plurals: ["bons"], feminine: "boa" },
      { gender: "masculine", plurals: ["bons"] },
    ],
  ],
])("describeGrammar returns %s", (expected, fields) => {
  const t = i18n.getFixedT("pt", ["morphology", "grammar"]);

  expect(describeGrammar(t, fields.map(createGrammar))).toBe(expected);
});
