import { expect, test } from 'vitest';

import { STARTER_CONTENT } from './index.js';

const rowsById = new Map(STARTER_CONTENT.map(row => [row.id, row]));
const rows = STARTER_CONTENT.filter(
  row => row.kind === 'plan' || row.kind === 'concept',
);

function listNumbers(id: string) {
  const { summary, body, details } = rowsById.get(id) ?? {};
  const text = JSON.stringify([summary, body, details]);
  return [...new Set(text.match(/\d+(?:[,.]\d+)*/g))].toSorted();
}

test.each(['hi', 'gu'])(
  'every plan and concept has a %s translation with the English figures',
  language => {
    for (const { id } of rows.filter(row => row.language === 'en')) {
      expect(rowsById.get(`${id}-${language}`)?.translationOf).toBe(id);
      expect(listNumbers(`${id}-${language}`), id).toEqual(listNumbers(id));
    }
  },
);
