/** Text that is already HTML. Any other interpolated value is escaped. */
export interface Html {
  markup: string;
}

type HtmlValue =
  Html | string | number | null | undefined | false | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) {
    return '';
  }
  if (typeof value !== 'object') {
    return String(value).replace(
      /[&<>"']/g,
      character => `&#${character.charCodeAt(0)};`,
    );
  }
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes text, joins arrays and drops null, undefined and false. */
export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return {
    markup: strings
      .map((text, index) => text + renderValue(values[index]))
      .join(''),
  };
}
