import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {SavingsPoint} from '../../rules/cost/savings';
import type {Simulation} from '../../rules/cost/simulation';
import {useDisplay, layout} from '../../styles';
import {Bar, Row, Stack, Text} from '../base';
import {CostCard} from './CostCard';

export function SavingsBars({savings}: {savings: readonly SavingsPoint[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const most = savings.at(-1)?.value;
  const {largeText, textScale} = useDisplay();
  // The same room for each label and figure keeps the bars to one scale.
  const labelWidth = {minWidth: 56 * textScale};
  const figureWidth = {
    minWidth: most ? format.money(most).length * 8 * textScale : 0,
  };
  return (
    <Stack>
      {savings.map(({years, value, gain}) => {
        const bar = (
          <Bar
            bare
            whole={most}
            parts={[
              {value: value.minus(gain), color: 'chartGoodSoft'},
              {value: gain, color: 'chartGood'},
            ]}
          />
        );
        return (
          <Stack key={years} accessible gap="xs">
            <Row wrap spread>
              <Text variant="small" color="secondary" style={labelWidth}>
                {t('cost.savings.years', {count: years})}
              </Text>
              {!largeText && <View style={layout.fill}>{bar}</View>}
              <Text
                variant="small"
                weight="semibold"
                align="right"
                style={!largeText && figureWidth}>
                {format.money(value)}
              </Text>
            </Row>
            {largeText && bar}
          </Stack>
        );
      })}
    </Stack>
  );
}

export function SavingsCard({
  cost: {savings, total},
  annualReturn,
  onEdit,
}: {
  cost: Simulation;
  annualReturn: string;
  onEdit(): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const rate = format.percent(annualReturn, 4);
  const working = () =>
    savings.map(({years, value}) => ({
      label: t('cost.savings.working', {months: years * 12}),
      sum: `${format.money(total)} × (1 + ${rate} ÷ 12)^${years * 12} = ${format.money(value)}`,
    }));
  return (
    <CostCard
      icon="trending-up-outline"
      tint="green"
      title={t('cost.savings.title')}
      note={t('cost.savings.rate', {rate})}
      working={working}
      input={{label: t('cost.savings.input'), onPress: onEdit}}>
      <SavingsBars savings={savings} />
    </CostCard>
  );
}
