import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScenarioType} from '../../../rules/records';
import {Button, Screen, Text} from '../../base';

export function FormIntro({type}: {type: ScenarioType}) {
  const {t} = useTranslation();
  return (
    <Text variant="small" color="onBand">
      {t(`scenarios.${type}.intro`)}
    </Text>
  );
}

interface FormPageProps {
  type: ScenarioType;
  /** A running figure that stays in view above the button. */
  tally?: ReactNode;
  /** The child is a list, and shows the introduction itself. */
  list?: boolean;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

export function FormPage({type, tally, onSubmit, ...screen}: FormPageProps) {
  const {t} = useTranslation();
  return (
    <Screen
      {...screen}
      title={t(`scenarios.${type}.title`)}
      hero={<FormIntro type={type} />}
      footer={
        <>
          {tally}
          <Button label={t('scenarios.seeResult')} onPress={onSubmit} />
        </>
      }
    />
  );
}
