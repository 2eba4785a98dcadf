import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {Ref} from 'react';

const DRAW_AHEAD = 160;
// Otherwise a new top row lands above the screen.
const STAY_AT_OFFSET = {disabled: true};

/** Draws only the rows near the screen. The browser preview finds these lists by the end of their testID. */
export function LongList<Row>(
  props: FlashListProps<Row> & {
    testID: `${string}list`;
    ref?: Ref<FlashListRef<Row>>;
  },
) {
  return (
    <FlashList
      drawDistance={DRAW_AHEAD}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
