import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen} from '../components/base';

const LOOKS = {
  deleted: {icon: 'trash-outline', tint: 'grey'},
  bought: {icon: 'bag-check-outline', tint: 'indigo'},
  blocked: {icon: 'shield-checkmark-outline', tint: 'green'},
  undecided: {icon: 'heart-outline', tint: 'indigo'},
} as const;

/** For a reminder or link whose question no longer applies. */
export function ItemGoneScreen({
  reason,
  name,
  onClose,
}: {
  reason: keyof typeof LOOKS;
  name?: string;
  onClose(): void;
}) {
  const {t} = useTranslation();
  return (
    <Screen title={name} onClose={onClose}>
      <EmptyState
        {...LOOKS[reason]}
        title={t(`revisit.gone.${reason}`)}
        message={t('revisit.gone.nothingToAnswer')}>
        <Button label={t('common.done')} onPress={onClose} />
      </EmptyState>
    </Screen>
  );
}
