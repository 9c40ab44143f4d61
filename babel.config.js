module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro implements import() itself. Jest needs it compiled to require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
