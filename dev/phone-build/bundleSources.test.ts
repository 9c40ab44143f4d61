import { findForbiddenSources } from './bundleSources';

it('allows the entry point, the app, its libraries and the prelude', () => {
  const sources = [
    '__prelude__',
    '/app/index.js',
    '/app/src/App.tsx',
    '/app/node_modules/axios/index.js',
  ];

  expect(findForbiddenSources(sources, '/app')).toEqual([]);
});

it.each([
  'dev/api/testLogin.ts',
  'test/support/fakePlatform.ts',
  'server/src/app.ts',
  'src/utils/text.test.ts',
  'node_modules/react-native-web/dist/index.js',
])('forbids %s', source => {
  expect(findForbiddenSources([`/app/${source}`], '/app')).toEqual([source]);
});
