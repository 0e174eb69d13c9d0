import type {FlashListRef} from '@shopify/flash-list';

/**
 * Scrolls a row to the middle, unless the whole of it is in sight. FlashList's `scrollToIndex`
 * renders the list five times to find a row's place, so it is kept for rows that are far away.
 */
export function bringIntoSight<Item>(list: FlashListRef<Item>, index: number): void {
  const row = list.getLayout(index);
  if (!row) return;
  const {height} = list.getWindowSize();
  const offset = list.getAbsoluteLastScrollOffset();
  const top = list.getFirstItemOffset() + row.y - offset;
  if (top >= 0 && top + row.height <= height) return;

  const distance = top - (height - row.height) / 2;
  if (Math.abs(distance) < height) {
    list.scrollToOffset({offset: Math.max(0, offset + distance), animated: true});
  } else {
    void list.scrollToIndex({index, viewPosition: 0.5, animated: false});
  }
}
