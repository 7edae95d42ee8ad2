module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod writes `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Metro understands `import()`; Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
