import { parseFields, readLines } from "./read-lines";

/** `phonemes` is space-separated IPA without stress marks. */
export type Pronunciation = [word: string, phonemes: string];

export async function* readWikipron(filePath: string): AsyncGenerator<Pronunciation> {
  for await (const line of readLines(filePath)) {
    const [word = "", phonemes = ""] = parseFields(line, /^(.+)\t(.+)$/);
    yield [word, phonemes];
  }
}
