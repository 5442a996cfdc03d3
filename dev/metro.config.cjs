const path = require("node:path");
const { createMetroConfig } = require("../config/createMetroConfig.cjs");

module.exports = {
  ...createMetroConfig(__dirname),
  watchFolders: [path.join(__dirname, "..")],
};
