import { en } from './en';
import { gu } from './gu';
import { hi } from './hi';

function listEntries(node: unknown, key = ''): [string, string][] {
  return typeof node === 'string'
    ? [[key, node]]
    : Object.entries(node as object).flatMap(([name, child]) =>
        listEntries(child, key ? `${key}.${name}` : name),
      );
}

function listPlaceholders(catalogue: object) {
  return Object.fromEntries(
    listEntries(catalogue).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.*?}}/g))].sort(),
    ]),
  );
}

describe.each([
  ['hi', hi, /[\u0A80-\u0AFF]/],
  ['gu', gu, /[\u0900-\u0963]/],
])('the %s catalogue', (_, catalogue, foreignScript) => {
  it('has the keys and placeholders of the English one', () => {
    expect(listPlaceholders(catalogue)).toEqual(listPlaceholders(en));
  });

  it('has no letter of the other Indian script', () => {
    expect(
      listEntries(catalogue).filter(([, text]) => foreignScript.test(text)),
    ).toEqual([]);
  });

  it('has no empty text', () => {
    expect(
      listEntries(catalogue).filter(([, text]) => text.trim() === ''),
    ).toEqual([]);
  });
});
