import type { TFunction } from "i18next";

import type { Definition } from "../contract/definitions";
import { OPEN_SOURCES } from "../contract/sources";

export function describeAuthor(
  t: TFunction<"word">,
  { source, authorName }: Pick<Definition, "source" | "authorName">,
): string {
  switch (source) {
    case "verbete":
      return t("definitions.modelAuthor");
    case "wikcionario":
      return OPEN_SOURCES.wikcionario.title;
    case "member":
      return authorName ?? t("definitions.formerMember");
  }
}
