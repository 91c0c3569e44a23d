import { device } from "../../test/app/device";
import { getLastDrawnWidget, renderWidget, widgetModule } from "../../test/app/home-screen.android";
import { createPicks } from "../../test/app/picks-fixture";
import { registerWidgets } from "../register-widgets";
import { buildWidgetTimelines } from "../timeline";

test("a widget placed before the first launch shows the empty state in the device's language", async () => {
  device.languageCode = "en";
  registerWidgets();

  const widget = await renderWidget("RandomWord");

  expect(widget.texts).toEqual(["RANDOM WORD", "Open the app to load words."]);
});

test("new timelines redraw a placed widget at once", async () => {
  widgetModule.getWidgetInfo.mockImplementation(async (widgetName) =>
    widgetName === "WordOfTheDay" ? [{ widgetName, widgetId: 1, width: 320, height: 180 }] : [],
  );
  const picks = { ...createPicks("2027-03-10"), upcoming: [] };

  await registerWidgets()!.updateTimelines(
    buildWidgetTimelines({ picks, language: "pt", now: new Date() }),
  );

  expect(getLastDrawnWidget().texts).toContain(picks.day.lemma);
});

test("requestPin asks the launcher for the widget's provider", async () => {
  await registerWidgets()!.requestPin!("random");

  expect(widgetModule.requestPinWidget).toHaveBeenCalledWith("RandomWord");
});
