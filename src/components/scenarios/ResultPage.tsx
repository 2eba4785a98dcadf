import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import type {RunOf, ScenarioType} from '../../rules/records';
import {
  Card,
  Disclosure,
  IconButton,
  Screen,
  Text,
  TotalCard,
  type TotalCardProps,
  Working,
  type WorkingStep,
} from '../base';

export interface RunActions {
  onBack(): void;
  onEdit(): void;
  onDelete(): void;
}

export interface ResultProps<Type extends ScenarioType> extends RunActions {
  run: RunOf<Type>;
}

interface ResultPageProps extends ResultProps<ScenarioType> {
  headline: TotalCardProps;
  working: readonly WorkingStep[];
  footer?: ReactNode;
  children: ReactNode;
}

export function ResultPage({
  run,
  headline,
  working,
  footer,
  children,
  onBack,
  onEdit,
  onDelete,
}: ResultPageProps) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Screen
      title={run.name ?? t(`scenarios.${run.type}.title`)}
      onBack={onBack}
      footer={footer}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={onEdit}
          />
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            onPress={onDelete}
          />
        </>
      }
      hero={<TotalCard testID="scenario-headline" {...headline} />}>
      {children}
      <Card>
        <Disclosure label={t('common.working')}>
          <Working steps={working} />
        </Disclosure>
      </Card>
      <Text variant="caption" color="secondary" align="center">
        {t('scenarios.workedOut', {date: format.fullDate(run.workedOutAt)})}
      </Text>
    </Screen>
  );
}
