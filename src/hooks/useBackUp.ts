import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {countRecords} from '../store/backup/contents';
import {photoNamesOf} from '../store/folders';
import {backUp} from '../store/thunks/backUp';
import {useFileJob} from './useFileJob';
import {useAppDispatch, useAppSelector} from './useStore';

export function useBackUp() {
  const dispatch = useAppDispatch();
  const [job, run] = useFileJob();
  const counts = useAppSelector(countRecords, shallowEqual);
  const items = useAppSelector(state => state.items);
  const photos = useMemo(() => photoNamesOf(items).size, [items]);
  return {
    job,
    contents: {...counts, photos},
    onBackUp: (options: {withPhotos: boolean}) =>
      run(onProgress => dispatch(backUp(options, onProgress))),
  };
}
