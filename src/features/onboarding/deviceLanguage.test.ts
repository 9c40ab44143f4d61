import { matchLanguage } from './deviceLanguage';

it.each([
  ['gu-IN', 'gu'],
  ['hi', 'hi'],
  ['ta-IN', 'en'],
  ['guz-KE', 'en'],
])('preselects for the locale %s the language %s', (locale, language) => {
  expect(matchLanguage(locale)).toBe(language);
});
