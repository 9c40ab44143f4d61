export interface BodyBlock {
  type: 'heading' | 'bullet' | 'paragraph';
  text: string;
}

function parseLine(line: string): BodyBlock {
  if (line.startsWith('## ')) {
    return { type: 'heading', text: line.slice(3).trim() };
  }
  return line.startsWith('- ')
    ? { type: 'bullet', text: line.slice(2).trim() }
    : { type: 'paragraph', text: line };
}

/** Each non-empty line is one block. Markup other than `## ` and `- ` stays as text. */
export function parseBody(body: string): BodyBlock[] {
  return body
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .map(parseLine);
}
