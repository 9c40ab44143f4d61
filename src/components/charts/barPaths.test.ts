import { buildBarPath, stackSegments } from './barPaths';

describe('stackSegments', () => {
  it('stacks the series so that the tallest bar fills the plot', () => {
    const [, upperSegments] = stackSegments(
      [
        [1, 2],
        [1, 3],
      ],
      100,
    );
    expect(upperSegments).toEqual([
      { start: 20, end: 40, barHeight: 40 },
      { start: 40, end: 100, barHeight: 100 },
    ]);
  });

  it('counts a negative value as zero', () => {
    const [, upperSegments] = stackSegments([[2], [-1]], 100);
    expect(upperSegments).toEqual([{ start: 100, end: 100, barHeight: 100 }]);
  });
});

describe('buildBarPath', () => {
  it('draws nothing when every value is zero', () => {
    const [segments = []] = stackSegments([[0, 0]], 100);
    expect(buildBarPath(segments)).toBe('');
  });
});
