const NATIVE_CONFIG = { presets: ["babel-preset-expo"] };

// The preset adds the worklets plugin without options. These omit what only a phone runs.
const WEB_CONFIG = {
  presets: [["babel-preset-expo", { reanimated: false, worklets: false }]],
  plugins: [
    [
      "react-native-worklets/plugin",
      { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
    ],
  ],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === "web") ? WEB_CONFIG : NATIVE_CONFIG;
