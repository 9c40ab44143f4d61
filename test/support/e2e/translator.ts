import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { rootDirectory } from '../../../dev/processes/childProcess';
import type { Language } from '../../../src/i18n/languages';

export type Translator = (
  key: string,
  values?: Record<string, unknown>,
) => string;

/** Reads the app's catalogues, so that one test finds its controls in any language. `key` is `namespace:path`. */
export function createTranslator(language: Language): Translator {
  const directory = path.join(rootDirectory, 'src/i18n', language);
  const catalogues = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  const instance = createInstance({
    lng: language,
    resources: { [language]: Object.fromEntries(catalogues) },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`The ${language} catalogues have no key ${key}`);
    },
  });
  instance.init();
  return instance.t as Translator;
}
