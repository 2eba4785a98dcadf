import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {QUESTIONS, type WhatIfState} from '../../hooks/useWhatIf';
import {plusDays, type LocalDate} from '../../rules/calendar';
import type {ItemCost} from '../../rules/cost/whatIf';
import type {Money} from '../../rules/money';
import {layout, space, useDisplay} from '../../styles';
import {
  Button,
  Choices,
  IconButton,
  MoneyField,
  RichText,
  Row,
  Stack,
  Text,
  TextField,
} from '../base';
import {DayStepper} from '../cost/DayStepper';

interface WhatIfPanelProps {
  whatIf: WhatIfState;
  cost: ItemCost;
  today: LocalDate;
  onKeepPrice(price: Money): void;
}

const COMPARISONS = ['less', 'same', 'more'] as const;

/** Stays under the cards, so that they can be watched as they follow it. */
export function WhatIfPanel({
  whatIf,
  cost: {total, extra, perUse},
  today,
  onKeepPrice,
}: WhatIfPanelProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {largeText} = useDisplay();
  const {
    question,
    plan: {price, daysFromNow = 0},
  } = whatIf;
  return (
    <Stack role="group" aria-label={t('whatIf.open')}>
      <Row spread style={styles.header}>
        <Text variant="cardTitle" role="heading">
          {t('whatIf.open')}
        </Text>
        {!largeText && (
          <Text variant="caption" color="secondary" style={layout.fill}>
            {t('whatIf.nothingSaved')}
          </Text>
        )}
        <IconButton
          icon="close-outline"
          color="secondary"
          label={t('whatIf.close')}
          onPress={whatIf.close}
        />
      </Row>
      <Choices
        grow
        label={t('whatIf.open')}
        value={question}
        onChange={whatIf.ask}
        options={QUESTIONS.map(value => ({
          value,
          label: t(`whatIf.questions.${value}`),
        }))}
      />
      {question === 'price' && (
        <Row align="flex-end" wrap>
          <Stack fill style={styles.field}>
            <MoneyField
              label={t('whatIf.price')}
              {...whatIf.price.field('price')}
            />
          </Stack>
          {price && (
            <Button
              variant="soft"
              label={t('whatIf.keepPrice')}
              onPress={() => onKeepPrice(price)}
            />
          )}
        </Row>
      )}
      {question === 'day' && (
        <DayStepper
          day={daysFromNow}
          onChange={whatIf.moveTo}
          earlierLabel={t('whatIf.earlier')}
          laterLabel={t('whatIf.later')}>
          <Text variant="heading" align="center">
            {format.day(plusDays(today, daysFromNow), today)}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {t('whatIf.dragHint')}
          </Text>
        </DayStepper>
      )}
      {question === 'instalments' && (
        <Row align="flex-start">
          <Stack fill>
            <MoneyField
              label={t('whatIf.instalment')}
              {...whatIf.instalments.field('amount')}
            />
          </Stack>
          <Stack fill>
            <TextField
              label={t('whatIf.months')}
              inputMode="numeric"
              {...whatIf.instalments.field('months')}
            />
          </Stack>
        </Row>
      )}
      {question === 'uses' && (
        <TextField
          label={t('whatIf.uses')}
          inputMode="numeric"
          {...whatIf.uses.field('uses')}
        />
      )}
      {extra && (
        <RichText
          variant="small"
          aria-live="polite"
          i18nKey={`whatIf.total.${COMPARISONS[extra.comparedTo(0) + 1] ?? 'same'}`}
          values={{
            total: format.money(total),
            extra: format.money(extra.abs()),
          }}
        />
      )}
      {perUse && (
        <RichText
          variant="small"
          aria-live="polite"
          i18nKey="whatIf.perUse"
          values={{amount: format.money(perUse)}}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {marginVertical: -space.sm, marginRight: -space.md},
  field: {minWidth: 120},
});
