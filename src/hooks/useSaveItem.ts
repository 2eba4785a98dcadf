import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {selectCategory} from '../store/selectors/finances';
import {addItem, changeItem} from '../store/thunks/items';
import {keepPhoto} from '../store/thunks/photos';
import type {ItemEntry} from './useItemForm';
import {useConfirm} from './useOverlays';
import {useAppDispatch, useAppStore} from './useStore';

/** Saves a form's item at most once. Resolves to its id, or to nothing when this call did not save it. */
export function useSaveItem(itemId: string | undefined) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirm = useConfirm();
  // Stays set after a save, because Save can still be tapped while the screen slides away.
  const claimed = useRef(false);

  const confirmWithoutPhoto = () =>
    confirm({
      title: t('photo.notSaved.title'),
      message: t('photo.notSaved.message'),
      confirmLabel: t('photo.notSaved.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });

  return async ({pickedUri, ...draft}: ItemEntry) => {
    if (claimed.current) {
      return undefined;
    }
    claimed.current = true;
    if (pickedUri) {
      try {
        draft.photoPath = await dispatch(keepPhoto(pickedUri));
      } catch {
        if (!(await confirmWithoutPhoto())) {
          claimed.current = false;
          return undefined;
        }
      }
    }
    // The category may have been deleted while the form was open.
    draft.categoryId = selectCategory(store.getState(), draft.categoryId)?.id;
    if (itemId) {
      dispatch(
        changeItem(itemId, {note: undefined, photoPath: undefined, ...draft}),
      );
      return itemId;
    }
    return dispatch(addItem(draft)).id;
  };
}
