/** Markup that is safe to embed. Only the `html` tag creates it. */
export interface Html {
  readonly markup: string;
}

/** `false`, `null` and `undefined` render nothing, so that a condition can stand in a template. */
type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) {
    return "";
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join("");
  }
  if (typeof value === "object") {
    return value.markup;
  }
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every value except the results of other `html` templates. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join("") };
}
