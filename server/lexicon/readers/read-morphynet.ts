import { parseFields, readLines } from "./read-lines";

export type Derivation = { base: string; derived: string; affix: string; isPrefix: boolean };

export async function* readMorphynet(filePath: string): AsyncGenerator<Derivation> {
  for await (const line of readLines(filePath)) {
    const [base = "", derived = "", affix = "", affixType] = parseFields(
      line,
      /^(.+)\t(.+)\t\w+\t\w+\t(.*)\t(prefix|suffix)$/,
    );
    yield { base, derived, affix, isPrefix: affixType === "prefix" };
  }
}
