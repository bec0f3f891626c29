module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where the lazy screens' `import()` has to become `require()`.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
