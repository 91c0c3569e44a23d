import { parseFields, readLines } from "./read-lines";

/** `["animal", "HIPERONIMO_DE", "gato", 3]`: three resources agree that animal is broader than gato. */
export type Triple = [subject: string, relation: string, object: string, resourceCount: number];

export async function* readPtlkb(filePath: string): AsyncGenerator<Triple> {
  for await (const line of readLines(filePath)) {
    const [subject = "", relation = "", object = "", resourceCount] = parseFields(
      line,
      /^(.*?) ([A-Z_-]{6,}) (.*)\t(\d+)$/,
    );
    yield [
      subject.replaceAll("_", " "),
      relation,
      object.replaceAll("_", " "),
      Number(resourceCount),
    ];
  }
}
