import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useMountedRange, type ScrollAxis } from '../../hooks/useScrollAxis';
import { listSlots } from '../../utils/indexRanges';

interface RecycledItemsProps<Item> {
  axis: ScrollAxis;
  items: Item[];
  /** Returns a memoised component that positions itself absolutely. */
  renderItem: (item: Item) => ReactNode;
}

/** Renders the rows or columns in view. One that scrolls in reuses the views of one that scrolled out. */
export function RecycledItems<Item>({ axis, items, renderItem }: RecycledItemsProps<Item>): ReactElement[] {
  return listSlots(items, useMountedRange(axis)).map(({ key, item }) => (
    <Fragment key={key}>{renderItem(item)}</Fragment>
  ));
}
