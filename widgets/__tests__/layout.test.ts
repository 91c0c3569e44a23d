import { createEntry } from "../../test/app/fixtures";
import { createWidgetContent } from "../content";
import { computeWidgetLayout } from "../layout";
import { WIDGET_METRICS } from "../metrics";

const SMALL_FRAME = { width: 158, height: 158, fontScale: 1 };

function computeLayout(lemma: string, frame = {}) {
  const content = createWidgetContent("day", createEntry(lemma, "Gloss."), "pt");
  return computeWidgetLayout(content, { ...SMALL_FRAME, ...frame });
}

test("a short lemma has the full font size", () => {
  expect(computeLayout("cafuné").lemma.fontSize).toBe(WIDGET_METRICS.small.lemmaFontSize);
});

test("a long word shrinks to stay on one line", () => {
  const { lemma } = computeLayout("otorrinolaringologista");

  expect(lemma.lineCount).toBe(1);
  expect(lemma.fontSize).toBeLessThan(WIDGET_METRICS.small.lemmaFontSize);
});

test("an expression takes two lines in the small size", () => {
  expect(computeLayout("tirar o cavalinho da chuva").lemma.lineCount).toBe(2);
});

test.each([
  [{ height: 110 }, 1],
  [{ height: 158 }, 4],
  [{ height: 220 }, 7],
  [{ fontScale: 2 }, 3],
])("a frame with %j fits %i lines of gloss", (frame, expectedLineCount) => {
  expect(computeLayout("cafuné", frame).body.lineCount).toBe(expectedLineCount);
});

test.each([
  ["cafuné", true],
  ["otorrinolaringologista", false],
])("in the medium size, %s has room for its class: %s", (lemma, expected) => {
  expect(computeLayout(lemma, { width: 338 }).hasClass).toBe(expected);
});
