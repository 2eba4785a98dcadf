import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {decimal} from '../../../rules/money';
import {
  Notice,
  RichText,
  StatTile,
  StatTiles,
  TitledCard,
  ValueRow,
} from '../../base';
import {Columns} from '../charts/Columns';
import {Donut} from '../charts/Donut';
import {ResultPage, type ResultProps} from '../ResultPage';
import {useYears} from '../useYears';
import {carWorking} from './carWorking';

const PARTS = [
  ['depreciation', 'accent'],
  ['financing', 'accentSoft'],
  ['insurance', 'chartGood'],
  ['upkeep', 'chartGoodSoft'],
  ['fuel', 'star'],
  ['parking', 'chartNeutral'],
] as const;

export function CarResult(props: ResultProps<'car'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const years = useYears();
  const {inputs, result} = props.run;
  const owned = years(inputs.years);
  return (
    <ResultPage
      {...props}
      headline={{
        label: t('scenarios.car.monthlyCost'),
        amount: result.monthlyCost,
        notes: [
          t('scenarios.car.overYears', {years: owned}),
          result.hours &&
            t('scenarios.car.workNote', {
              hours: format.hours(decimal(result.hours)),
            }),
        ],
      }}
      working={carWorking(props.run, t, format)}>
      <Notice
        icon="bulb-outline"
        tint="indigo"
        message={{
          i18nKey: 'scenarios.car.verdict',
          values: {total: format.money(result.totalCost), years: owned},
        }}>
        {result.incomeShare !== undefined && (
          <RichText
            variant="small"
            color="indigo"
            i18nKey="scenarios.car.incomeShare"
            values={{share: format.percent(result.incomeShare)}}
          />
        )}
      </Notice>
      <StatTiles>
        <StatTile
          label={t('scenarios.car.monthlyCash')}
          value={format.money(result.monthlyCash)}
          note={t(
            inputs.loan
              ? 'scenarios.car.withLoan'
              : 'scenarios.car.runningOnly',
          )}
        />
        <StatTile
          label={t('scenarios.car.upFront')}
          value={format.money(result.upFront)}
          note={t('scenarios.car.upFrontNote')}
        />
      </StatTiles>
      <TitledCard
        icon="pie-chart-outline"
        tint="indigo"
        title={t('scenarios.car.breakdown')}>
        <Donut
          slices={PARTS.map(([part, color]) => ({
            label: t(`scenarios.car.parts.${part}`),
            amount: result.parts[part],
            color,
          }))}
        />
      </TitledCard>
      <TitledCard
        icon="trending-down-outline"
        tint="blue"
        title={t('scenarios.car.worth')}>
        <Columns
          label={t('scenarios.car.worth')}
          columns={result.values.map(point => ({
            label: point.years
              ? years(point.years, 'yearsShort')
              : t('scenarios.car.bought'),
            value: format.brief(point.value),
            parts: [
              {
                amount: point.value,
                color: point === result.values.at(-1) ? 'accent' : 'accentSoft',
              },
            ],
          }))}
        />
        <ValueRow
          label={t('scenarios.car.resale', {years: owned})}
          value={format.money(result.resale)}
        />
      </TitledCard>
    </ResultPage>
  );
}
