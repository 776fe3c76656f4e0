module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // It has to see the source before any other plugin does.
    'babel-plugin-react-compiler',
    // zod 4 uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
  ],
  // Jest can't run import(), which loads each screen.
  env: {
    test: {
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  },
};
