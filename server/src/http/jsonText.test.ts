import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { JsonText, serializeJsonBody } from './jsonText.js';

describe('serializeJsonBody', () => {
  it('gives the same text whether or not a field is already serialised', () => {
    fc.assert(
      fc.property(
        fc.dictionary(fc.string(), fc.jsonValue()),
        fc.jsonValue(),
        (fields, items) => {
          const itemsText = new JsonText(JSON.stringify(items));
          expect(
            serializeJsonBody({ ...fields, items: itemsText }).toString(),
          ).toBe(JSON.stringify({ ...fields, items }));
        },
      ),
      { seed: 1 },
    );
  });

  it('inserts UTF-8 bytes unchanged', () => {
    const body = { items: new JsonText(Buffer.from('["વીમો"]')) };
    expect(serializeJsonBody(body).toString()).toBe('{"items":["વીમો"]}');
  });

  it('omits an undefined field', () => {
    const body = { items: new JsonText('[]'), nextPage: undefined };
    expect(serializeJsonBody(body).toString()).toBe('{"items":[]}');
  });
});
