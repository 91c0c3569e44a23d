import type { InferResult } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";

import type { Definition } from "../../contract/definitions";
import type { Database } from "../database/connection";
import { DEFINITION_ORDER } from "../words/definition-order";
import { WORD_SUMMARY_COLUMNS } from "../words/word-summary";
import { findWordBySpelling } from "./find-word-by-spelling";

/** Builds the unfiltered query of definitions. `viewerId` is null for a signed-out reader. */
export function selectDefinitions(database: Database, viewerId: string | null) {
  return database.selectFrom("definitions").select((builder) => [
    "definitions.id",
    "definitions.word_id as wordId",
    "definitions.source",
    "definitions.author_id as authorId",
    "definitions.text",
    "definitions.example",
    "definitions.example_credit as exampleCredit",
    "definitions.class",
    "definitions.is_slang as isSlang",
    "definitions.labels",
    "definitions.status",
    "definitions.score",
    "definitions.flag_count as flagCount",
    "definitions.position",
    "definitions.created_at as createdAt",
    "definitions.updated_at as updatedAt",
    builder
      .selectFrom("users")
      .select("users.display_name")
      .whereRef("users.id", "=", "definitions.author_id")
      .as("authorName"),
    builder
      .selectFrom("votes")
      .select("votes.value")
      .where("votes.user_id", "=", viewerId)
      .whereRef("votes.definition_id", "=", "definitions.id")
      .as("myVote"),
    builder
      .exists(
        builder
          .selectFrom("flags")
          .where("flags.user_id", "=", viewerId)
          .whereRef("flags.definition_id", "=", "definitions.id"),
      )
      .$castTo<boolean>()
      .as("isFlaggedByMe"),
    jsonObjectFrom(
      builder
        .selectFrom("words")
        .select(WORD_SUMMARY_COLUMNS)
        .whereRef("words.id", "=", "definitions.reference_word_id")
        .where("words.is_published", "=", true),
    ).as("reference"),
  ]);
}

type DefinitionRow = InferResult<ReturnType<typeof selectDefinitions>>[number];

export function mapDefinitionRow(row: DefinitionRow): Definition {
  return { ...row, createdAt: row.createdAt.toISOString(), updatedAt: row.updatedAt.toISOString() };
}

/** Returns a definition of any status. The caller checks that `viewerId` may read it. */
export async function getDefinition(
  database: Database,
  definitionId: string,
  viewerId: string,
): Promise<Definition> {
  const row = await selectDefinitions(database, viewerId)
    .where("definitions.id", "=", definitionId)
    .executeTakeFirstOrThrow();
  return mapDefinitionRow(row);
}

/** Returns the visible definitions of `wordId` and the viewer's own pending ones, best first. */
export async function listWordDefinitions(
  database: Database,
  wordId: string,
  viewerId: string | null,
): Promise<Definition[]> {
  const rows = await selectDefinitions(database, viewerId)
    .where("definitions.word_id", "=", wordId)
    .where((builder) =>
      builder.or([
        builder("is_visible", "=", true),
        builder.and([builder("status", "=", "pending"), builder("author_id", "=", viewerId)]),
      ]),
    )
    .orderBy(DEFINITION_ORDER)
    .execute();
  return rows.map(mapDefinitionRow);
}

/** Returns the `pendingDefinitions` of a word that has no entry. `spelling` may be in any case. */
export async function listOwnProposals(
  database: Database,
  spelling: string,
  viewerId: string | null,
): Promise<Definition[]> {
  const word = viewerId && (await findWordBySpelling(database, spelling));
  return word ? listWordDefinitions(database, word.id, viewerId) : [];
}
