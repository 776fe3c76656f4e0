module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod 4 uses `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Jest can't run import(), which loads each screen.
  env: {
    test: {
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  },
};
