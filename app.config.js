const { version } = require("./package.json");

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Verbete",
  slug: "verbete",
  scheme: "verbete",
  version,
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.verbete" },
  android: { package: "app.verbete" },
  web: { output: "single", lang: "pt-BR" },
  extra: { router: { sitemap: false } },
  plugins: ["expo-router"],
};
