/** HTML source. Any other value is escaped when a `markup` template interpolates it. */
export interface Markup {
  source: string;
}

type TemplateValue = string | number | undefined | Markup | Markup[];

function renderValue(value: TemplateValue): string {
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (typeof value === "object") return value.source;
  return String(value ?? "").replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function markup(literals: TemplateStringsArray, ...values: TemplateValue[]): Markup {
  return {
    source: literals.reduce((source, literal, index) => source + renderValue(values[index - 1]) + literal)
  };
}
