import * as en from "../en/namespaces";
import * as pt from "../pt/namespaces";

function listPlaceholders(resource: object, keyPrefix = ""): string[] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === "string"
      ? [`${keyPrefix}${key} ${[...(value.match(/\{\{\w+/g) ?? [])].sort().join()}`]
      : listPlaceholders(value, `${keyPrefix}${key}.`),
  );
}

test("both languages have the same keys with the same placeholders", () => {
  expect(listPlaceholders(en).sort()).toEqual(listPlaceholders(pt).sort());
});
