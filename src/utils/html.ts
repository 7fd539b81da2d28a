/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | Html | readonly Html[] | false | null;

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: HtmlValue | undefined): string {
  if (!value) return '';
  if (typeof value === 'string') return escapeText(value);
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string. `false` and `null` render nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index])).join('') };
}
