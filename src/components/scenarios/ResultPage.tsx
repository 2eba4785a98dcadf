import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import type {Amount} from '../../rules/money';
import type {RunOf, ScenarioType} from '../../rules/records';
import {layout} from '../../styles';
import {
  BandCard,
  Card,
  Disclosure,
  Divider,
  Figure,
  IconButton,
  Row,
  Screen,
  Stack,
  Text,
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
  headline: {label: string; amount: Amount; notes: (string | undefined)[]};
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
      hero={
        <BandCard testID="scenario-headline">
          <Stack gap="xs">
            <Text variant="overline" color="onBand">
              {headline.label}
            </Text>
            <Figure color="onBand">{format.money(headline.amount)}</Figure>
          </Stack>
          <Divider onBand />
          <Row spread wrap>
            {headline.notes.filter(Boolean).map(note => (
              <Text
                key={note}
                variant="small"
                color="onBand"
                style={layout.shrink}>
                {note}
              </Text>
            ))}
          </Row>
        </BandCard>
      }>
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
