import type { TFunction } from "i18next";
import compact from "lodash/compact";
import uniq from "lodash/uniq";

import type { ClassGrammar } from "../contract/grammar";

type Translate = TFunction<["morphology", "grammar"]>;
type ClassFields = Pick<ClassGrammar, "class" | "gender"> & Partial<Pick<ClassGrammar, "verbType">>;

export function describeClass(t: Translate, fields: ClassFields): string {
  if (fields.class === "substantivo" && fields.gender) {
    return t(`nouns.${fields.gender}`);
  }
  return fields.verbType ? t(`verbs.${fields.verbType}`) : t(`grammar:classes.${fields.class}`);
}

function listClassDetails(t: Translate, grammar: ClassGrammar): string[] {
  const { transitivity, plurals, feminine } = grammar;
  return compact([
    describeClass(t, grammar),
    transitivity.map((value) => t(`transitivity.${value}`)).join(", "),
    plurals.length > 0 && t("plural", { forms: plurals.join(", ") }),
    feminine && t("feminine", { form: feminine }),
  ]);
}

/** Returns the morphosyntactic line. A plural or feminine that two classes share appears once. */
export function describeGrammar(t: Translate, grammar: ClassGrammar[]): string {
  return uniq(grammar.flatMap((classGrammar) => listClassDetails(t, classGrammar))).join(" · ");
}
