import type { FormikErrors } from "formik";
import type { z } from "zod";

import { definitionDraftSchema, type Definition } from "../contract/definitions";
import type { WordClass } from "../contract/grammar";
import { DEFINITION_LENGTH, EXAMPLE_LENGTH } from "../contract/limits";
import { i18n } from "../locales/i18n";

export type DefinitionFormValues = {
  text: string;
  example: string;
  class: WordClass | undefined;
  isSlang: boolean;
};

export function getInitialFormValues(definition: Definition | undefined): DefinitionFormValues {
  return {
    text: definition?.text ?? "",
    example: definition?.example ?? "",
    class: definition?.class,
    isSlang: definition?.isSlang ?? false,
  };
}

function getIssueMessage({ code, path: [fieldName] }: z.core.$ZodIssue): string {
  const t = i18n.getFixedT(null, "definitionForm");
  if (code === "custom") {
    return t("errors.invalidCharacter");
  }
  switch (fieldName) {
    case "text":
      return t("errors.text", DEFINITION_LENGTH);
    case "example":
      return t("errors.example", EXAMPLE_LENGTH);
    default:
      return t("errors.class");
  }
}

/** Checks `values` against the contract's schema and returns a message for each invalid field. */
export function validateDefinitionForm(
  values: DefinitionFormValues,
): FormikErrors<DefinitionFormValues> {
  const issues = definitionDraftSchema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], getIssueMessage(issue)]));
}
