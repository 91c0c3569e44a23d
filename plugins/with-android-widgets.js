const path = require("node:path");

const { AndroidConfig, withDangerousMod, withPlugins, XML } = require("expo/config-plugins");

const { FONT_FILES, WIDGET_KINDS, WIDGET_NAMES, WIDGET_STRINGS } = require("./app-constants");

/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;
const DEFAULT_COLUMN_COUNTS = { day: 4, random: 2 };
const VALUES_DIRECTORIES = { en: "values", pt: "values-pt" };

function createStringResources(language) {
  return WIDGET_KINDS.flatMap((kind) =>
    ["title", "description"].map((field) =>
      AndroidConfig.Resources.buildResourceItem({
        name: `${kind}_widget_${field}`,
        value: WIDGET_STRINGS[language][kind][field],
      }),
    ),
  );
}

/** Writes the names in the widget picker, which follow the system's language. */
function withPickerStrings(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      for (const [language, valuesDirectory] of Object.entries(VALUES_DIRECTORIES)) {
        await XML.writeXMLAsync({
          path: path.join(resourceDirectory, valuesDirectory, "widget_strings.xml"),
          xml: { resources: { string: createStringResources(language) } },
        });
      }
      return modConfig;
    },
  ]);
}

function withAndroidWidgets(config) {
  const options = {
    fonts: FONT_FILES,
    widgets: WIDGET_KINDS.map((kind) => ({
      name: WIDGET_NAMES[kind],
      label: `@string/${kind}_widget_title`,
      description: `@string/${kind}_widget_description`,
      previewImage: `./assets/widget-${kind}.png`,
      // Two cells by two. The layout switches to the medium size by the width.
      minWidth: "110dp",
      minHeight: "110dp",
      targetCellWidth: DEFAULT_COLUMN_COUNTS[kind],
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      updatePeriodMillis: UPDATE_PERIOD_MS,
    })),
  };
  return withPlugins(config, [withPickerStrings, ["react-native-android-widget", options]]);
}

module.exports = withAndroidWidgets;
