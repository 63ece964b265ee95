// `PHONE=android jest` runs as Android. Jest's own projects would each compile every file again.

const resolve = require("react-native-reanimated/jest/resolver");

const { PHONE = "ios" } = process.env;

module.exports = (request, options) =>
  resolve(request, {
    ...options,
    extensions: options.extensions?.map((extension) =>
      extension.replace(/^\.ios\./, `.${PHONE}.`),
    ),
  });
