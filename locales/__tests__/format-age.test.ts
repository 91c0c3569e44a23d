import { subMinutes } from "date-fns/subMinutes";

import { formatAge } from "../format-age";

test.each([
  [-5, "agora"],
  [0, "agora"],
  [59, "há 59 min"],
  [60, "há 1 h"],
  [24 * 60, "há 1 dia"],
  [72 * 60, "há 3 dias"],
])("an age of %i minutes is formatted as %s", (minutes, expected) => {
  expect(formatAge(subMinutes(new Date(), minutes).toISOString())).toBe(expected);
});
