// The twin of on-disk.js for the app, where Metro lists the folder as it builds.
const read = require.context(".", true, /\.json$/);

export const textFiles = Array.from(read.keys(), (path) => [path, read(path)]);
