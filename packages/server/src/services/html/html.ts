import escapeHtml from 'escape-html';

/** Markup that is safe to embed. Only `html` creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | Html[];

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string. */
export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}
