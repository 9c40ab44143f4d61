import { describe, expect, it } from 'vitest';
import { composeDesign } from './design.js';
import {
  type Box,
  defineDesign,
  type DesignMetadata,
  SQUARE,
} from './index.js';
import { findTextProblems } from './textProblems.js';

function findProblems(
  text: string,
  boxes: Box[],
  metadata: Partial<DesignMetadata> = {},
) {
  const copy = { title: text };
  const design = defineDesign({
    id: 'sample',
    category: 'marketing',
    format: SQUARE,
    tags: [],
    ...metadata,
    copy: { en: copy, hi: copy, gu: copy },
    draw: ({ drawText }) =>
      boxes.map(box => drawText(text, { box, font: 'sans', fill: '#000000' })),
  });
  return findTextProblems(design, composeDesign(design, 'en'));
}

describe('findTextProblems', () => {
  it('accepts text above the safe zone', () => {
    expect(findProblems('Hello', [[100, 660, 400, 50]])).toEqual([]);
  });

  it('reports a glyph that the font lacks', () => {
    expect(findProblems('શુભ', [[100, 100, 400, 50]])).toEqual([
      '"શુભ" has a missing glyph',
    ]);
  });

  it('reports text that leaves the canvas', () => {
    expect(findProblems('Hello', [[1000, 100, 200, 80]])).toEqual([
      '"Hello" leaves the canvas',
    ]);
  });

  it('reports text in the safe zone', () => {
    expect(findProblems('Hello', [[100, 700, 400, 50]])).toEqual([
      '"Hello" enters the safe zone',
    ]);
  });

  it('uses the safe zone that a regulatory band has moved up', () => {
    expect(
      findProblems('Hello', [[100, 660, 400, 50]], {
        regulation: { category: 'insurance' },
      }),
    ).toEqual(['"Hello" enters the safe zone']);
  });

  it('reports text in the header of a fund design', () => {
    expect(
      findProblems('Hello', [[100, 40, 400, 50]], {
        regulation: { category: 'fund' },
      }),
    ).toEqual(['"Hello" enters the fund header']);
  });

  it('reports text that shrank until it is illegible', () => {
    expect(findProblems('Hello', [[100, 100, 400, 8]])).toEqual([
      expect.stringContaining('below 16'),
    ]);
  });

  it('reports overlapping text', () => {
    expect(
      findProblems('Hello', [
        [100, 100, 400, 50],
        [100, 120, 400, 50],
      ]),
    ).toEqual(['"Hello" overlaps "Hello"']);
  });
});
