const { version } = require("./package.json");
const { APP_SCHEME, COLORS } = require("./plugins/app-constants");

const APPLICATION_ID = "app.verbete";

function getThemedColor(colorName) {
  return { light: COLORS.light[colorName], dark: COLORS.dark[colorName] };
}

const splashScreen = {
  image: "./assets/splash.png",
  // Android crops the image to a circle of 192 dp, which must contain the tile's corners.
  imageWidth: 132,
  backgroundColor: COLORS.light.page,
  dark: { image: "./assets/splash-dark.png", backgroundColor: COLORS.dark.page },
};

const timePicker = {
  background: getThemedColor("card"),
  headerBackground: getThemedColor("accent"),
  numbersBackgroundColor: getThemedColor("page"),
  numbersSelectorColor: getThemedColor("accent"),
};

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Verbete",
  slug: "verbete",
  scheme: APP_SCHEME,
  version,
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: {
      light: "./assets/icon.png",
      dark: "./assets/icon-dark.png",
      tinted: "./assets/icon-tinted.png",
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    icon: "./assets/icon.png",
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: COLORS.light.glaze,
    },
  },
  web: { output: "single", lang: "pt-BR", favicon: "./assets/favicon.png" },
  extra: { router: { sitemap: false } },
  plugins: [
    // Mods run in reverse order, so the first plugin sees what all the others added.
    "./plugins/with-unused-capabilities-removed",
    "./plugins/with-ios-widgets",
    "./plugins/with-android-widgets",
    "expo-router",
    ["expo-localization", { supportedLocales: ["en", "pt"] }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: COLORS.light.azulejo }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", splashScreen],
    ["@react-native-community/datetimepicker", { android: { timePicker } }],
  ],
};
