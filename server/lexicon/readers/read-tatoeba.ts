import { cleanText } from "../../../contract/text";
import type { Sentence } from "../../../contract/words";
import { parseFields } from "./read-lines";
import { readZipTexts } from "./read-zip";

/** The columns are English, Portuguese and credit, whose last id and name are the Portuguese ones. */
const SENTENCE_PAIR = /^[^\t]*\t([^\t]+)\t.*#(\d+) \((.+)\)$/;

export async function* readTatoeba(filePath: string): AsyncGenerator<Sentence> {
  const seenIds = new Set<string>();
  for await (const content of readZipTexts(filePath, /(^|\/)por\.txt$/)) {
    for (const [line] of content.matchAll(/[^\r\n]+/g)) {
      const [text = "", id = "", author = ""] = parseFields(line, SENTENCE_PAIR);
      if (!seenIds.has(id)) {
        seenIds.add(id);
        yield { id, text: cleanText(text), author };
      }
    }
  }
}
