import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  SubstituteSheet,
  type SubstituteDraft,
} from '../components/settings/SubstituteSheet';
import {substituteTitle} from '../components/settings/substituteTitle';
import {useConfirmDelete} from '../hooks/useConfirmDelete';
import {useAppDispatch} from '../hooks/useStore';
import type {Substitute} from '../rules/records';
import {newId} from '../store/newId';
import {substituteDeleted, substituteSaved} from '../store/slices/substitutes';

export function SubstituteEditor({
  substitute,
  onClose,
}: {
  substitute?: Substitute;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDelete = useConfirmDelete();
  const [id] = useState(substitute?.id ?? newId);
  const saved = substitute && {
    name: substituteTitle(substitute, t),
    unitPrice: substitute.unitPrice,
  };

  function save({name, unitPrice}: SubstituteDraft) {
    // A preset that keeps its name goes on following the app's language.
    const named = substitute && name === saved?.name ? substitute : {id, name};
    dispatch(substituteSaved({...named, unitPrice}));
    onClose();
  }

  async function remove(name: string) {
    if (await confirmDelete(name, t('substitutes.deleteMessage'))) {
      dispatch(substituteDeleted(id));
      onClose();
    }
  }

  return (
    <SubstituteSheet
      saved={saved}
      onSave={save}
      onDelete={saved && (() => remove(saved.name))}
      onClose={onClose}
    />
  );
}
