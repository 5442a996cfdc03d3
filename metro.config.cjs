const { createMetroConfig } = require("./config/createMetroConfig.cjs");

module.exports = createMetroConfig(__dirname);
