const merge = require("lodash/merge");
const minifyWithTerser = require("metro-minify-terser");

// The most frequent letters of JavaScript come first.
const LETTERS = "etnroiasculdfphmgvbywxkjqzABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Returns e, t, n, …, Z, e1, t1, … for index 0, 1, 2, … */
function getVariableName(index) {
  const letter = LETTERS[index % LETTERS.length];
  return index < LETTERS.length ? letter : `${letter}${Math.floor(index / LETTERS.length)}`;
}

/**
 * Metro's minifier with the same variable names in every module, which compresses better. By
 * default Terser derives the names from each module's own letter frequencies.
 */
module.exports = function minifyModule(options) {
  const mangle = { nth_identifier: { get: getVariableName } };
  return minifyWithTerser({ ...options, config: merge({ mangle }, options.config) });
};
