import { renderWidget } from "../../test/app/home-screen.ios";
import { registerWidgets } from "../register-widgets";

test("the layout renders WidgetKit's placeholder, which has no props", async () => {
  registerWidgets();

  expect((await renderWidget("WordOfTheDay")).texts).toEqual(["Verbete"]);
});
