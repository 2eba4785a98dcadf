import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';

/** A ref for a list that returns to its top whenever `subject` changes. */
export function useListFromTop<Row>(subject: string) {
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [subject]);
  return list;
}
