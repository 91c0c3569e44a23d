import { rm, stat, truncate } from "node:fs/promises";
import path from "node:path";

import times from "lodash/times";

import {
  createRecord,
  type DictionaryFixture,
  importFixture,
  writeFixture,
} from "../../../test/server/import-fixture";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { importDictionary } from "../import-dictionary";
import { SOURCE_FILES } from "../sources/manifest";

const FRUIT = "fruto doce e amarelo da mangueira";
const SLEEVE = "parte da roupa que cobre o braço";

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
});
afterEach(() => server.close());

const createManga = (...glosses: string[]): DictionaryFixture => ({
  wikcionario: [createRecord("manga", "noun", glosses)],
});
const createOwnManga = (text: string): DictionaryFixture => ({
  verbete: {
    everyday: `manga: { senses: { fruta: { class: s.f., text: ${text}, example: Comi manga. } } }`,
  },
});

async function readDefinitions() {
  return (await server.request("GET", "/words/manga")).body.definitions;
}

async function upvoteFirstDefinition(): Promise<string> {
  const [{ id }] = await readDefinitions();
  await server.request("PUT", "/votes", {
    user: await server.createUser(),
    body: { definitionId: id, value: 1 },
  });
  return id;
}

describe("a re-import", () => {
  test("of the same files rewrites no row, even when forced", async () => {
    const query = ["words", "definitions", "forms", "rhymes", "word_details"]
      .map((table) => `select xmin::text from ${table}`)
      .join(" union all ");
    await importFixture(server, createManga(FRUIT, SLEEVE));
    const before = await server.pool.query(query);

    await importFixture(server, createManga(FRUIT, SLEEVE), { isForced: true });

    expect((await server.pool.query(query)).rows).toEqual(before.rows);
  });

  test("keeps the votes of a Wikcionário sense that was moved and reworded", async () => {
    await importFixture(server, createManga(FRUIT, SLEEVE));
    const id = await upvoteFirstDefinition();

    await importFixture(server, createManga(SLEEVE, "fruto doce da mangueira"));

    expect((await readDefinitions())[0]).toMatchObject({
      id,
      score: 1,
      text: "Fruto doce da mangueira.",
    });
  });

  test("keeps the votes of one of our senses that was rewritten under its key", async () => {
    await importFixture(server, createOwnManga("Fruta tropical de polpa amarela."));
    const id = await upvoteFirstDefinition();

    await importFixture(server, createOwnManga("Aquilo que a mangueira dá."));

    expect(await readDefinitions()).toMatchObject([
      { id, score: 1, text: "Aquilo que a mangueira dá." },
    ]);
  });

  test("retires a sense that left its source", async () => {
    await importFixture(server, createManga(FRUIT, SLEEVE));

    await importFixture(server, createManga(SLEEVE));

    expect(await readDefinitions()).toMatchObject([{ text: "Parte da roupa que cobre o braço." }]);
  });

  test("restores the votes of a retired sense that returns", async () => {
    await importFixture(server, createManga(FRUIT, SLEEVE));
    const id = await upvoteFirstDefinition();
    await importFixture(server, createManga(SLEEVE));

    await importFixture(server, createManga(FRUIT, SLEEVE));

    expect((await readDefinitions())[0]).toMatchObject({ id, score: 1 });
  });

  test("leaves hidden a sense that a moderator hid", async () => {
    await importFixture(server, createManga(FRUIT, SLEEVE));
    const [{ id }] = await readDefinitions();
    await server.request("POST", `/moderation/${id}/hide`, {
      user: await server.createUser("moderator"),
    });

    await importFixture(server, createManga("fruto doce da mangueira", SLEEVE));

    expect(await readDefinitions()).toMatchObject([{ text: "Parte da roupa que cobre o braço." }]);
  });

  test("puts a sense of ours that was added later before Wikcionário's", async () => {
    await importFixture(server, createManga(SLEEVE));

    await importFixture(server, createOwnManga("Fruta tropical de polpa amarela."), {
      now: new Date("2027-06-01"),
    });

    expect(await readDefinitions()).toMatchObject([
      { source: "verbete" },
      { source: "wikcionario" },
    ]);
  });

  test("leaves no gap in sequence_number", async () => {
    const records = ["anta", "boto", "cutia"].map((word) =>
      createRecord(word, "noun", ["mamífero"]),
    );
    await importFixture(server, { wikcionario: records.slice(0, 2) });

    await importFixture(server, { wikcionario: records, frequency: ["anta 5"] });

    const { rows } = await server.pool.query("select sequence_number from words order by 1");
    expect(rows.map((row) => row.sequence_number)).toEqual([1, 2, 3]);
  });
});

describe("a source that cannot be read", () => {
  test.each(["wikcionario", "frequency"] as const)(
    "keeps its earlier rows if the %s file is truncated",
    async (name) => {
      const readBatches = async () =>
        (await server.pool.query("select rows from source_batches where source = $1", [name])).rows;
      await importFixture(server, { ...createManga(FRUIT), frequency: ["manga 1000"] });
      const before = await readBatches();
      const options = await writeFixture({ ...createManga(SLEEVE), frequency: ["manga 2000"] });
      const filePath = path.join(options.lexiconDirectory, SOURCE_FILES[name][0]!.path);
      await truncate(filePath, (await stat(filePath)).size - 2);

      const report = await importDictionary(server.pool, { ...options, log: () => {} });

      expect(report.failedSourceNames).toEqual([name]);
      expect(await readBatches()).toEqual(before);
      await rm(options.lexiconDirectory, { recursive: true });
    },
  );

  test("is refused if it lost most of its rows", async () => {
    const lines = times(500, (index) => `palavra${index} 10`);
    await importFixture(server, { frequency: lines });

    await expect(importFixture(server, { frequency: lines.slice(0, 200) })).rejects.toThrow(
      "Parsed 200 rows, expected at least 400",
    );
  });

  test("is named in one line if its file is missing, and the other sources are imported", async () => {
    const options = await writeFixture(createManga(FRUIT));
    const log = jest.fn();

    const report = await importDictionary(server.pool, {
      ...options,
      sourceNames: ["tatoeba", "wikcionario"],
      log,
    });

    expect(report).toMatchObject({ failedSourceNames: ["tatoeba"], wordCount: 1 });
    expect(log).toHaveBeenCalledWith(expect.stringMatching(/^tatoeba: skipped.*por-eng\.zip'$/));
    await rm(options.lexiconDirectory, { recursive: true });
  });
});
