module.exports = {
  ...require("../../metro.config.cjs"),
  transformerPath: require.resolve("../../dev/support/metro-transformer.cjs"),
};
