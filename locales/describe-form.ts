import type { TFunction } from "i18next";
import compact from "lodash/compact";
import groupBy from "lodash/groupBy";

import { PERSONAL_TENSES } from "../constants/tenses";
import type { FormAnalysis, Person, VerbCell } from "../contract/grammar";

type Translate = TFunction<"morphology">;

function describeTense(t: Translate, { mood, tense }: VerbCell): string {
  const personalTense = PERSONAL_TENSES.find((row) => row.mood === mood && row.tense === tense);
  return personalTense ? t(`tenses.${personalTense.name}`) : t(`moods.${mood}`);
}

function describePersons(t: Translate, persons: Person[]): string {
  if (persons.includes("1s") && persons.includes("3s")) {
    return t("persons.firstAndThirdSingular");
  }
  return persons.map((person) => t(`persons.${person}`)).join(", ");
}

function describeWithoutPerson(t: Translate, { reason, verbCell }: FormAnalysis): string {
  return compact([
    verbCell && describeTense(t, verbCell),
    reason !== "conjugation" && t(`reasons.${reason}`),
  ]).join(", ");
}

/** Returns, for example, "1.ª pessoa do plural, pretérito perfeito". Persons of one tense are merged. */
export function describeForm(t: Translate, analyses: FormAnalysis[]): string {
  const groups = groupBy(analyses, (analysis) => describeWithoutPerson(t, analysis));
  return Object.entries(groups)
    .map(([description, group]) => {
      const persons = compact(group.map(({ verbCell }) => verbCell?.person));
      return compact([describePersons(t, persons), description]).join(", ");
    })
    .join("; ");
}
