import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import type {Item} from '../rules/records';
import {selectItem} from '../store/selectors/items';
import {useAppSelector} from './useStore';

/** The item a screen is about. A screen on its way out keeps showing the item as it was. */
export function useRouteItem(id: string): Item | undefined {
  const item = useAppSelector(state => selectItem(state, id));
  const focused = useIsFocused();
  const [shown, setShown] = useState(item);
  if (focused && shown !== item) {
    setShown(item);
  }
  return focused ? item : shown;
}
