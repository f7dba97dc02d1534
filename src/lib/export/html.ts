/** Markup that is already safe to embed. */
export class Markup {
  constructor(readonly source: string) {}
}

type MarkupValue = string | number | Markup | Markup[] | false;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function renderValue(value: MarkupValue): string {
  if (value === false) return '';
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every interpolated string, so that a maker's text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(literals.reduce((source, literal, index) => source + renderValue(values[index - 1]) + literal));
}
