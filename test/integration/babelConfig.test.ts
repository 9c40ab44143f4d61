import { transformSync } from '@babel/core';

function compileVariable(name: string) {
  process.env[name] = 'value at build time';
  return transformSync(`console.log(process.env.${name});`, {
    filename: 'index.js',
  })?.code;
}

it('inlines the API address', () => {
  expect(compileVariable('API_BASE_URL')).toContain('value at build time');
});

it('inlines no other variable of the build machine', () => {
  expect(compileVariable('ANDROID_KEY_PASSWORD')).not.toContain(
    'value at build time',
  );
});
