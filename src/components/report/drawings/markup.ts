/** HTML or SVG that is safe to place in more of the same. */
export interface Markup {
  readonly source: string;
}

type Content = Markup | string | number | false | undefined | Content[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

function sourceOf(content: Content): string {
  if (content === undefined || content === false) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(sourceOf).join('');
  }
  return typeof content === 'object'
    ? content.source
    : String(content).replace(/[&<>"]/g, sign => ENTITIES[sign] ?? sign);
}

/** A template that escapes every value except other markup. Quote attributes with double quotes. */
export function markup(
  parts: TemplateStringsArray,
  ...values: Content[]
): Markup {
  return {
    source: parts.map((part, index) => part + sourceOf(values[index])).join(''),
  };
}
