import { parseFields, readLines } from "./read-lines";

export type FormCount = [form: string, count: number];

export async function* readFrequency(filePath: string): AsyncGenerator<FormCount> {
  for await (const line of readLines(filePath)) {
    const [form = "", count] = parseFields(line, /^(.+) (\d+)$/);
    yield [form, Number(count)];
  }
}
