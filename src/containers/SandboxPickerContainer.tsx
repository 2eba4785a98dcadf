import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAndroidBack} from '../hooks/useAndroidBack';
import {useToast} from '../hooks/useOverlays';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import type {SectionProps} from '../navigation/routes';
import type {OpenItem} from '../rules/records';
import {SandboxPickerScreen} from '../screens/SandboxPickerScreen';
import {selectWage} from '../store/selectors/finances';
import {selectOpenItems} from '../store/selectors/items';
import {
  selectCandidateSearch,
  selectPickedItems,
} from '../store/selectors/sandbox';
import {selectToday} from '../store/selectors/session';
import {pickingCancelled} from '../store/slices/sandboxPicks';
import {comparePicks, pickItem, unpickItem} from '../store/thunks/sandbox';

export function SandboxPickerContainer({
  navigation,
  canCancel,
}: SectionProps<'Sandbox'> & {canCancel: boolean}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [query, setQuery] = useState('');
  const searchedFor = useDeferredValue(query);
  const search = useAppSelector(selectCandidateSearch);
  const candidates = useMemo(() => search(searchedFor), [search, searchedFor]);
  const undecidedCount = useAppSelector(state => selectOpenItems(state).length);
  const picked = useAppSelector(selectPickedItems);
  const wage = useAppSelector(selectWage);
  const today = useAppSelector(selectToday);

  const cancel = useCallback(() => dispatch(pickingCancelled()), [dispatch]);
  useAndroidBack(canCancel, cancel);

  function pick(item: OpenItem) {
    if (dispatch(pickItem(item)) === undefined) {
      toast({message: t('sandbox.full')});
    }
  }

  return (
    <SandboxPickerScreen
      undecidedCount={undecidedCount}
      candidates={candidates}
      picked={picked}
      query={query}
      wage={wage}
      today={today}
      onQuery={setQuery}
      onPick={pick}
      onUnpick={item => dispatch(unpickItem(item))}
      onCompare={() => dispatch(comparePicks())}
      onCancel={canCancel ? cancel : undefined}
      onAdd={() => navigation.navigate('ItemForm')}
      onMenu={navigation.openDrawer}
    />
  );
}
