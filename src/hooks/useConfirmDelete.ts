import {useTranslation} from 'react-i18next';
import {useConfirm} from './useOverlays';

/** Asks before a category, goal or substitute is deleted. `message` says what follows from it. */
export function useConfirmDelete() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return (name: string, message: string) =>
    confirm({
      title: t('settings.deleteNamed', {name}),
      message,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
}
