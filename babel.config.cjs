// Used only by Jest. With lazy imports, it transforms and loads only the modules that a test runs.
module.exports = { presets: [['babel-preset-expo', { lazyImports: () => true }]] };
