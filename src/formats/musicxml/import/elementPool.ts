import type { Task } from '@/src/score/task';
import { createDamageError } from '../../unreadableFileError';
import { ATTRIBUTES_SOURCE } from './markupPatterns';
import { parseFragment, type XmlElement } from './xmlElement';

/** One element, with the text before it. No child of a measure or note contains an element of its own name. */
const ELEMENT_PATTERN = new RegExp(
  String.raw`[^<]*(<([\w:.-]+)(?=[\s/>])(?:${ATTRIBUTES_SOURCE}\/>|[^]*?<\/\2\s*>))`,
  'y',
);
const INDENTATION_PATTERN = />\s+</g;
const BATCH_LENGTH = 6 * 1024;

/** Gives each distinct element text an index, so that it is processed only once. */
export class ElementPool {
  readonly texts: string[] = [];
  private readonly indexesByText = new Map<string, number>();

  addElement(text: string): number {
    let index = this.indexesByText.get(text);
    if (index === undefined) {
      index = this.texts.push(text) - 1;
      this.indexesByText.set(text, index);
    }
    return index;
  }

  /** Adds each of the sibling elements in `content`, in which each `<` starts a tag. */
  addSiblings(content: string): number[] {
    const indexes: number[] = [];
    const lastTagIndex = content.lastIndexOf('<');
    ELEMENT_PATTERN.lastIndex = 0;
    while (ELEMENT_PATTERN.lastIndex <= lastTagIndex) {
      const match = ELEMENT_PATTERN.exec(content);
      if (!match) throw createDamageError('an element in a measure is not closed');
      indexes.push(this.addElement(match[1]));
    }
    return indexes;
  }

  /** Validates and parses every element. The result is in the order of `texts`. */
  *parseElements(doctype: string): Task<XmlElement[]> {
    const { texts } = this;
    const elements: XmlElement[] = [];
    let batch = '';
    for (let index = 0; index < texts.length; index++) {
      batch += texts[index];
      if (batch.length < BATCH_LENGTH && index < texts.length - 1) continue;
      elements.push(...parseFragment(batch.replace(INDENTATION_PATTERN, '><'), doctype));
      if (elements.length !== index + 1) throw createDamageError('the tags in a measure are not balanced');
      batch = '';
      yield index / texts.length;
    }
    return elements;
  }
}
