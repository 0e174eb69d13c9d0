import {useRef, type RefObject} from 'react';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';

type Bringing = {
  /** Scrolls a row to the middle, unless the whole of it is in sight. */
  bringIntoSight(index: number): void;
  listProps: Pick<FlashListProps<unknown>, 'onCommitLayoutEffect' | 'onScrollBeginDrag'>;
};

/**
 * A far row's place is an estimate, so the list jumps there and looks again once it has measured
 * the rows. FlashList's own `scrollToIndex` renders three screens of rows before it shows anything.
 */
export function useBringIntoSight<Item>(list: RefObject<FlashListRef<Item> | null>): Bringing {
  const jumpingTo = useRef<number | null>(null);

  function bringIntoSight(index: number): void {
    jumpingTo.current = null;
    const row = list.current?.getLayout(index);
    if (!list.current || !row) return;
    const {height} = list.current.getWindowSize();
    const offset = list.current.getAbsoluteLastScrollOffset();
    const top = list.current.getFirstItemOffset() + row.y - offset;
    if (top >= 0 && top + row.height <= height) return;

    const distance = top - (height - row.height) / 2;
    const isFar = Math.abs(distance) >= height;
    if (isFar) jumpingTo.current = index;
    list.current.scrollToOffset({offset: Math.max(0, offset + distance), animated: !isFar});
  }

  return {
    bringIntoSight,
    listProps: {
      onCommitLayoutEffect(): void {
        if (jumpingTo.current !== null) bringIntoSight(jumpingTo.current);
      },
      onScrollBeginDrag(): void {
        jumpingTo.current = null;
      },
    },
  };
}
