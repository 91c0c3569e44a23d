// Node 20 cannot load TypeScript itself, so the build configuration reads the app's values with tsx.
const tsx = require("tsx/cjs/api");

const { COLORS } = tsx.require("../constants/colors.ts", __filename);
const { FONT_FILES } = tsx.require("../constants/font-files.ts", __filename);
const { APP_SCHEME } = tsx.require("../constants/links.ts", __filename);
const { WIDGET_KINDS, WIDGET_NAMES } = tsx.require("../widgets/kinds.ts", __filename);

const WIDGET_STRINGS = {
  en: tsx.require("../locales/en/widgets.ts", __filename).widgets,
  pt: tsx.require("../locales/pt/widgets.ts", __filename).widgets,
};

module.exports = { APP_SCHEME, COLORS, FONT_FILES, WIDGET_KINDS, WIDGET_NAMES, WIDGET_STRINGS };
