import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { COLLECTIONS } from "../entry-schema";
import { readOwnEntries } from "../read-entries";

const FILE_PATH = path.join("everyday", "weather.yaml");

const SENSE_YAML = `    agua:
      class: s.f.
      labels: [informal]
      text: Água que cai das nuvens.
      example: Choveu a noite inteira.
`;

let entriesDirectory: string;

function buildEntryYaml(lemma: string, sensesYaml = SENSE_YAML): string {
  return `${lemma}:\n  senses:\n${sensesYaml}`;
}

function writeEntryFile(content: string | Uint8Array, filePath = FILE_PATH): Promise<void> {
  return writeFile(path.join(entriesDirectory, filePath), content);
}

/** Writes the entry "chuva" with `sensesYaml` between two valid entries. */
function writeMiddleEntry(sensesYaml: string): Promise<void> {
  return writeEntryFile(
    buildEntryYaml("garoa") + buildEntryYaml("chuva", sensesYaml) + buildEntryYaml("toró"),
  );
}

async function readLemmas(): Promise<string[]> {
  const entries = await readOwnEntries(entriesDirectory);
  return entries.map((entry) => entry.lemma);
}

async function expectReadError(expectedMessage: string): Promise<void> {
  await expect(readOwnEntries(entriesDirectory)).rejects.toThrow(expectedMessage);
}

beforeEach(async () => {
  entriesDirectory = await mkdtemp(path.join(tmpdir(), "verbete-entries-"));
  for (const collection of COLLECTIONS) {
    await mkdir(path.join(entriesDirectory, collection));
  }
});

afterEach(() => rm(entriesDirectory, { recursive: true }));

describe("readOwnEntries with valid files", () => {
  it("returns an entry with its collection and parsed senses", async () => {
    await writeEntryFile(buildEntryYaml("chuva"));

    expect(await readOwnEntries(entriesDirectory)).toMatchObject([
      {
        lemma: "chuva",
        collection: "everyday",
        senses: [
          {
            key: "agua",
            class: "substantivo",
            gender: "feminine",
            labels: ["informal"],
            text: "Água que cai das nuvens.",
            example: "Choveu a noite inteira.",
          },
        ],
      },
    ]);
  });

  it("keeps a headword that is a YAML keyword as a string", async () => {
    await writeEntryFile(buildEntryYaml("null"));

    expect(await readLemmas()).toEqual(["null"]);
  });

  it.each([
    ["a byte order mark", (content: string) => `\ufeff${content}`],
    ["CRLF line endings", (content: string) => content.replaceAll("\n", "\r\n")],
    ["decomposed accents", (content: string) => content.normalize("NFD")],
    ["curly apostrophes", (content: string) => content.replaceAll("'", "’")],
    ["no-break spaces", (content: string) => content.replaceAll(" ", "\u00a0")],
  ])("returns the same entries for a file with %s", async (_variantName, buildVariant) => {
    const content = buildEntryYaml("pé-d'água");
    await writeEntryFile(content);
    const expectedEntries = await readOwnEntries(entriesDirectory);

    await writeEntryFile(buildVariant(content));

    expect(await readOwnEntries(entriesDirectory)).toEqual(expectedEntries);
  });

  it.each(["weather.yml", "weather.YAML"])("reads a file named %s", async (fileName) => {
    await writeEntryFile(buildEntryYaml("chuva"), path.join("everyday", fileName));

    expect(await readLemmas()).toEqual(["chuva"]);
  });

  it("ignores hidden files", async () => {
    await writeEntryFile(buildEntryYaml("chuva"), path.join("everyday", ".weather.yaml.swp"));

    expect(await readLemmas()).toEqual([]);
  });
});

describe("readOwnEntries with invalid files", () => {
  it("names the file and entry of an unknown label", async () => {
    await writeMiddleEntry(SENSE_YAML.replace("informal", "coloquial"));

    await expectReadError(`${FILE_PATH}: chuva.senses.agua.labels.0: Invalid option`);
  });

  it("names the file and entry of an unknown field", async () => {
    await writeMiddleEntry(SENSE_YAML.replace("labels", "label"));

    await expectReadError(`${FILE_PATH}: chuva.senses.agua: Unrecognized key: "label"`);
  });

  it("names the file and entry of a non-ASCII sense key", async () => {
    await writeMiddleEntry(SENSE_YAML.replace("agua", "água"));

    await expectReadError(`${FILE_PATH}: chuva.senses.água: Expected a lowercase ASCII sense key`);
  });

  it("names the file and entry of a duplicate sense key", async () => {
    await writeMiddleEntry(SENSE_YAML + SENSE_YAML);

    await expectReadError(`${FILE_PATH}: chuva: Map keys must be unique`);
  });

  it("names the file and entry of a YAML syntax error", async () => {
    await writeMiddleEntry(SENSE_YAML.replace("[informal]", "[informal"));

    await expectReadError(`${FILE_PATH}: chuva: Flow sequence`);
  });

  it("names the file and entry of an example that a YAML comment truncates", async () => {
    await writeMiddleEntry(SENSE_YAML.replace("inteira.", "#inteira."));

    await expectReadError(`${FILE_PATH}: chuva.senses.agua.example: Expected final punctuation`);
  });

  it("names the file and entry of a duplicate headword", async () => {
    await writeEntryFile(
      ["chuva", "garoa", "chuva"].map((lemma) => buildEntryYaml(lemma)).join(""),
    );

    await expectReadError(`${FILE_PATH}: chuva: Map keys must be unique`);
  });

  it("treats headwords that differ only in Unicode normalization as duplicates", async () => {
    await writeEntryFile(buildEntryYaml("toró") + buildEntryYaml("toró".normalize("NFD")));

    await expectReadError(`${FILE_PATH}: toró: Map keys must be unique`);
  });

  it("names both files of a headword that is in two collections", async () => {
    const slangFilePath = path.join("slang", "weather.yaml");
    await writeEntryFile(buildEntryYaml("chuva"));
    await writeEntryFile(buildEntryYaml("chuva"), slangFilePath);

    await expectReadError(`${slangFilePath}: chuva: Duplicate of the entry in ${FILE_PATH}`);
  });

  it("names a file that is not encoded in UTF-8", async () => {
    await writeEntryFile(Buffer.from(buildEntryYaml("chuva"), "latin1"));

    await expectReadError(`${FILE_PATH}: Expected a file encoded in UTF-8`);
  });

  it("reports every invalid file in one error", async () => {
    const modernFilePath = path.join("modern", "weather.yaml");
    await writeEntryFile("");
    await writeEntryFile("", modernFilePath);

    await expectReadError(`${FILE_PATH}: Invalid input`);
    await expectReadError(`${modernFilePath}: Invalid input`);
  });
});
