import { XMLBuilder } from 'fast-xml-parser';

/** An element in fast-xml-parser's ordered form. */
export type XmlNode = Readonly<Record<string, unknown>>;
/** `false` and `undefined` are left out, so that a child can depend on a condition. */
export type XmlChild = XmlNode | false | undefined;
type Attributes = Readonly<Record<string, string | number | false | undefined>>;

/** Control characters and unpaired surrogates, which XML cannot hold even when escaped. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XMLBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  format: true,
  indentBy: '  ',
  suppressEmptyNode: true,
});

function formatValue(value: string | number): string {
  return typeof value === 'number' ? String(value) : value.replace(FORBIDDEN_CHARACTER_PATTERN, '');
}

export function createNode(
  name: string,
  content: readonly XmlChild[] | string | number = [],
  attributes?: Attributes,
): XmlNode {
  const children =
    typeof content === 'object' ? content.filter(Boolean) : [{ '#text': formatValue(content) }];
  if (!attributes) return { [name]: children };
  const values: Record<string, string> = {};
  for (const [key, value] of Object.entries(attributes)) {
    if (value !== undefined && value !== false) values[key] = formatValue(value);
  }
  return { [name]: children, ':@': values };
}

/** Returns no node when every child is left out. */
export function createGroup(name: string, children: readonly XmlChild[], attributes?: Attributes): XmlChild {
  return children.some(Boolean) && createNode(name, children, attributes);
}

export function repeatNode(name: string, count: number): XmlNode[] {
  return Array.from({ length: count }, () => createNode(name));
}

export function formatNodes(nodes: readonly XmlChild[]): string {
  return `${builder.build(nodes.filter(Boolean)).trim()}\n`;
}
