// The few pieces of XML syntax that cutting a document apart must know. The parser validates the rest.
import { escapeMarkup } from '../../print/markup';

/** What lies between the name of a tag and its `>`. A quoted value can itself contain `>`. */
export const ATTRIBUTES_SOURCE = String.raw`[^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*)*`;

/** What follows the `<` of a comment, processing instruction or CDATA section, in which a tag is only text. */
export const OPAQUE_SECTION_SOURCE = String.raw`!--[^]*?(?:-->|$)|\?[^]*?(?:\?>|$)|!\[CDATA\[[^]*?(?:]]>|$)`;

const OPAQUE_SECTION_PATTERN = new RegExp(`<(?:${OPAQUE_SECTION_SOURCE})`, 'g');
const CDATA_START = '<![CDATA[';
const CDATA_END = ']]>';

/** Removes comments and processing instructions and escapes CDATA sections, so that each `<` starts a tag. */
export function removeOpaqueSections(text: string): string {
  if (!text.includes('<!') && !text.includes('<?')) return text;
  return text.replace(OPAQUE_SECTION_PATTERN, (section) =>
    section.startsWith(CDATA_START) ? escapeMarkup(section.slice(CDATA_START.length, -CDATA_END.length)) : '',
  );
}
