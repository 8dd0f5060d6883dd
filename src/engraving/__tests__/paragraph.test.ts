import { createParagraph } from '../figures/paragraph';
import { createText } from '../figures/text';
import { TEXT_STYLES } from '../style';

it('wraps text into lines of similar length', () => {
  const style = TEXT_STYLES.direction;
  const maxWidth = createText('one one one one one', style).right + 1;

  const { pieces = [] } = createParagraph('one one one one one one', style, maxWidth);

  const expectedLine = createText('one one one', style);
  expect(pieces.map(({ figure }) => figure)).toEqual([expectedLine, expectedLine]);
});
