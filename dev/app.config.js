const path = require("node:path");

const releaseConfig = require("../app.config");

module.exports = {
  ...releaseConfig,
  // These only affect native builds, which the dev entry does not need.
  ios: {},
  android: {},
  plugins: [],
  web: { ...releaseConfig.web, favicon: path.resolve(__dirname, "..", releaseConfig.web.favicon) },
};
