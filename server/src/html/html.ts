/** Markup that is safe to embed without further escaping. */
export interface Html {
  markup: string;
}

function renderValue(value: Html | string | null): string {
  if (typeof value === 'string') {
    return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return value?.markup ?? '';
}

/** Template tag that escapes every interpolated string. Prettier formats templates by this name. */
export function html(parts: TemplateStringsArray, ...values: (Html | string | null)[]): Html {
  return { markup: String.raw({ raw: parts }, ...values.map(renderValue)) };
}
