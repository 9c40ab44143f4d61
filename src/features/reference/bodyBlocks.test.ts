import { parseBody } from './bodyBlocks';

describe('parseBody', () => {
  it('reads headings, bullets and paragraphs with any line ending', () => {
    expect(parseBody('Intro\r\n\r\n## Rule\n  - First')).toEqual([
      { type: 'paragraph', text: 'Intro' },
      { type: 'heading', text: 'Rule' },
      { type: 'bullet', text: 'First' },
    ]);
  });

  it.each(['-5% in a year', '#1 rule', '<b>bold</b>'])(
    'keeps %j as text',
    text => {
      expect(parseBody(text)).toEqual([{ type: 'paragraph', text }]);
    },
  );
});
