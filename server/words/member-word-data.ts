import { sql } from "kysely";

import type { Syllable, WordClass } from "../../contract/grammar";
import { getSearchKey } from "../../contract/text";
import type { Database } from "../database/connection";
import { containsOffensiveWord } from "../portuguese/obscenities";
import { getPhoneticKey } from "../portuguese/phonetics";
import { splitSyllables } from "../portuguese/syllables";
import { groupAnalyses, listRuleForms } from "../portuguese/word-forms";
import { guessRhymeRow } from "./rhyme-rows";

type MemberWord = {
  id: string;
  class: WordClass;
  syllables: Syllable[];
  is_offensive: boolean;
  /** The classes that only members' definitions give the word. */
  memberClasses: WordClass[];
};

/** Sets the columns that the import would have set, on those of `wordIds` that it never wrote. */
async function setSpellingColumns(transaction: Database, wordIds: string[]): Promise<void> {
  const words = await transaction
    .selectFrom("words")
    .select("id")
    .where(sql<boolean>`id = any(${wordIds}) and phonetic_key = ''`)
    .execute();
  for (const { id } of words) {
    await transaction
      .updateTable("words")
      .set({
        phonetic_key: getPhoneticKey(id),
        syllables: JSON.stringify(splitSyllables(id)),
        is_offensive: sql`is_offensive or ${containsOffensiveWord(id)}`,
      })
      .where("id", "=", id)
      .execute();
  }
}

function listMemberWords(transaction: Database, wordIds: string[]): Promise<MemberWord[]> {
  const memberClasses = sql<WordClass[]>`array(
    select class from definitions where word_id = words.id and not is_retired
    group by class having bool_and(source = 'member') and bool_or(is_visible)
  )`;
  return transaction
    .selectFrom("words")
    .select(["id", "class", "syllables", "is_offensive", memberClasses.as("memberClasses")])
    .where(sql<boolean>`id = any(${wordIds}) and cardinality(${memberClasses}) > 0`)
    .execute();
}

async function insertForms(
  transaction: Database,
  { id, memberClasses }: MemberWord,
): Promise<void> {
  const forms = memberClasses.flatMap((wordClass) => listRuleForms(id, wordClass));
  const rows = Array.from(groupAnalyses(id, forms), ([form, analyses]) => ({
    word_id: id,
    form,
    search_key: getSearchKey(form),
    analyses: JSON.stringify(analyses),
    is_from_member: true,
  }));
  if (rows.length > 0) {
    await transaction
      .insertInto("forms")
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

async function insertRhyme(transaction: Database, word: MemberWord): Promise<void> {
  const { id: lemma, class: mainClass, syllables } = word;
  const row = guessRhymeRow({ lemma, syllables, mainClass, isExcluded: word.is_offensive });
  if (row) {
    await transaction
      .insertInto("rhymes")
      .values({ ...row, is_from_member: true })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Derives the syllables, forms and rhyme that `wordIds` have only through members' definitions. */
export async function refreshMemberWordData(
  transaction: Database,
  wordIds: string[],
): Promise<void> {
  await setSpellingColumns(transaction, wordIds);
  for (const table of ["forms", "rhymes"] as const) {
    await transaction
      .deleteFrom(table)
      .where(sql<boolean>`word_id = any(${wordIds}) and is_from_member`)
      .execute();
  }
  for (const word of await listMemberWords(transaction, wordIds)) {
    await insertForms(transaction, word);
    await insertRhyme(transaction, word);
  }
}
