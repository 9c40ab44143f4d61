module.exports = api => {
  if (
    api.env('production') &&
    !process.env.API_BASE_URL?.startsWith('https://')
  ) {
    throw new Error(
      "A release bundle needs API_BASE_URL, the server's https:// address.",
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['API_BASE_URL', 'APP_STORE_ID'] },
      ],
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
    env: {
      // Metro implements import() itself. Jest needs it compiled to require().
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
  };
};
