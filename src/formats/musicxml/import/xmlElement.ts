import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { createDamageError } from '../../unreadableFileError';

export interface XmlElement {
  readonly name: string;
  readonly attributes: Readonly<Record<string, string | undefined>>;
  readonly children: readonly XmlElement[];
  /** Trimmed and composed, with each run of spaces and line breaks as one space. */
  readonly text: string;
}

/** fast-xml-parser's ordered form: `{ [name]: children, ':@': attributes }` or `{ '#text': text }`. */
type OrderedNode = Record<string, unknown>;

const NO_ATTRIBUTES = {};
const WHITESPACE_PATTERN = /[ \t\r\n\u00A0]+/g;
const NON_ASCII_PATTERN = /[^ -~]/;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  // Without these two, the lyric "1." becomes a number and "&#233;" stays encoded.
  parseTagValue: false,
  htmlEntities: true,
  // Skips building a path string for every element.
  jPath: false,
});

function normalizeText(text: string): string {
  const singleLine = text.replace(WHITESPACE_PATTERN, ' ');
  return NON_ASCII_PATTERN.test(singleLine) ? singleLine.normalize('NFC') : singleLine;
}

function createElement(name: string, nodes: OrderedNode[], attributes: unknown): XmlElement {
  const children: XmlElement[] = [];
  let text = '';
  for (const node of nodes) {
    const childName = Object.keys(node)[0];
    if (childName === '#text') text += node[childName];
    else children.push(createElement(childName, node[childName] as OrderedNode[], node[':@']));
  }
  return {
    name,
    attributes: (attributes ?? NO_ATTRIBUTES) as XmlElement['attributes'],
    children,
    text: text && normalizeText(text),
  };
}

/** Returns the root element of `text`. Throws an `UnreadableFileError` unless it is well-formed XML. */
export function parseXml(text: string): XmlElement {
  // The parser alone accepts truncated and mismatched tags.
  const validation = XMLValidator.validate(text);
  if (validation !== true) throw createDamageError(validation.err.msg);
  let root: XmlElement | undefined;
  try {
    root = createElement('', parser.parse(text), undefined).children[0];
  } catch (cause) {
    throw createDamageError(cause);
  }
  if (!root) throw createDamageError('the document has no root element');
  return root;
}

/** Returns the elements in `text`, a fragment of a document whose entity declarations are in `doctype`. */
export function parseFragment(text: string, doctype: string): readonly XmlElement[] {
  return parseXml(`${doctype}<fragment>${text}</fragment>`).children;
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  if (element) for (const child of element.children) if (child.name === name) return child;
  return undefined;
}

export function findChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  return element?.children.filter((child) => child.name === name) ?? [];
}

/** Returns the text of the child `name`, or an empty string when there is none. */
export function getChildText(element: XmlElement | undefined, name: string): string {
  return findChild(element, name)?.text ?? '';
}

export function parseNumber(text: string | undefined): number | undefined {
  const value = text ? Number(text) : NaN;
  return Number.isFinite(value) ? value : undefined;
}

export function findChildNumber(element: XmlElement | undefined, name: string): number | undefined {
  return parseNumber(getChildText(element, name));
}

/** Returns the integer in `text` when it lies in `minimum..maximum`. */
export function parseInteger(text: string | undefined, minimum: number, maximum: number): number | undefined {
  const value = parseNumber(text);
  // Adding zero turns -0, which JSON cannot store, into 0.
  return value !== undefined && Number.isInteger(value) && value >= minimum && value <= maximum
    ? value + 0
    : undefined;
}
