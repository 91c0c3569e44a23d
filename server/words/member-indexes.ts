import type { Database } from "../database/connection";
import { refreshMemberRelations } from "../relations/member-relations";
import { refreshMemberPostings } from "../reverse/member-postings";
import { insertMemberExpressionTerms } from "../search/expression-terms";
import { refreshMemberWordData } from "./member-word-data";

/** Updates everything that derives from the definitions that members wrote for `wordIds`. */
export async function refreshMemberIndexes(
  transaction: Database,
  wordIds: string[],
): Promise<void> {
  await refreshMemberWordData(transaction, wordIds);
  await refreshMemberRelations(transaction, wordIds);
  await insertMemberExpressionTerms(transaction, wordIds);
  await refreshMemberPostings(transaction, wordIds);
}
