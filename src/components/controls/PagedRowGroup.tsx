import { useState, type ReactElement } from 'react';

import { Button } from './Button';
import { RowGroup } from './RowGroup';

const ROW_COUNT_STEP = 50;

export interface PagedRowGroupProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
}

/** A list of any length inside a `Sheet`, whose scroll view cannot hold a virtualized list. */
export function PagedRowGroup<Item>({ items, renderRow }: PagedRowGroupProps<Item>) {
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  return (
    <>
      <RowGroup>{items.slice(0, rowCount).map(renderRow)}</RowGroup>
      {items.length > rowCount && (
        <Button label="Show more" variant="text" onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)} />
      )}
    </>
  );
}
