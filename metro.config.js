const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The server's virtual environment holds tens of thousands of files that Metro need not watch.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]server[\\/]\.(venv|data|mypy_cache)([\\/]|$)/,
].flat();

module.exports = config;
