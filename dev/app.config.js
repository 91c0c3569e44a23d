// Config plugins only affect native builds, which the dev entry does not need.
module.exports = { ...require("../app.config"), plugins: [] };
