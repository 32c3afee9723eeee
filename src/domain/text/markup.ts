/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

type MarkupValue = string | number | Markup | Markup[] | false | undefined;

/** A template tag that escapes every inserted text. `false` and `undefined` insert nothing. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}

function serializeValue(value: MarkupValue): string {
  if (value === false || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}
