import { createDefinition } from "../../test/app/fixtures";
import { rankDefinitions } from "../definition-ranking";

function createDefinitions(fieldsList: object[]) {
  return fieldsList.map((fields, index) =>
    createDefinition({ id: String(index), wordId: "casa", text: "Moradia.", ...fields }),
  );
}

test.each([
  ["score", [{ score: 1 }, { score: 2 }]],
  ["creation time", [{ createdAt: "2027-02-01T00:00:00Z" }, { createdAt: "2027-01-01T00:00:00Z" }]],
  ["position", [{ position: 2 }, { position: 1 }]],
])("orders by %s", (_, fieldsList) => {
  expect(rankDefinitions(createDefinitions(fieldsList)).orderedIds).toEqual(["1", "0"]);
});

test.each([
  [[1, 4], "1"],
  [[4, 4], null],
  [[0, -2], null],
  [[9], null],
])("with the scores %j, the leader is %s", (scores, expectedId) => {
  const definitions = createDefinitions(scores.map((score) => ({ score })));

  expect(rankDefinitions(definitions).leaderId).toBe(expectedId);
});
