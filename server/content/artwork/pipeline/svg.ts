import { createHash } from 'node:crypto';

export type Markup = string | number | false | readonly Markup[];

function serializeMarkup(markup: Markup): string {
  if (markup === false) {
    return '';
  }
  if (typeof markup === 'number') {
    return String(Math.round(markup * 1000) / 1000);
  }
  return typeof markup === 'string'
    ? markup
    : markup.map(serializeMarkup).join('');
}

/** Template tag for SVG source: joins arrays, rounds numbers and omits `false`. */
export function svg(
  literals: TemplateStringsArray,
  ...values: Markup[]
): string {
  return literals
    .map((literal, index) => literal + serializeMarkup(values[index] ?? ''))
    .join('');
}

export function escapeXml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

const DEFINITION_ID_PATTERN = /definition-[0-9a-f]{12}/g;
const definitionsById = new Map<string, string>();

/**
 * Registers a `<defs>` element and returns its `url(#id)` reference. The id is
 * a hash of the element, so motifs can declare gradients without a shared context.
 */
export function registerDefinition(
  tagName: string,
  attributes: string,
  content: string,
): string {
  const hash = createHash('sha256')
    .update(tagName + attributes + content)
    .digest('hex');
  const id = `definition-${hash.slice(0, 12)}`;
  definitionsById.set(
    id,
    `<${tagName} id="${id}" ${attributes}>${content}</${tagName}>`,
  );
  return `url(#${id})`;
}

function collectDefinitions(content: string): string[] {
  const ids = new Set(content.match(DEFINITION_ID_PATTERN));
  const definitions: string[] = [];
  // Set iteration also visits the ids that the loop adds.
  for (const id of ids) {
    const definition = definitionsById.get(id) ?? '';
    definitions.push(definition);
    definition
      .match(DEFINITION_ID_PATTERN)
      ?.forEach(nestedId => ids.add(nestedId));
  }
  return definitions;
}

/** Wraps `content` in an SVG document with every definition that it references. */
export function createSvgDocument(
  width: number,
  height: number,
  content: string,
): string {
  return svg`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round"><defs>${collectDefinitions(content)}</defs>${content}</svg>`;
}
