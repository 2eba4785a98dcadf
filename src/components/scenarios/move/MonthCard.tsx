import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {ZERO} from '../../../rules/money';
import type {MoveResult} from '../../../rules/records';
import {Stack, TitledCard} from '../../base';
import {Columns} from '../charts/Columns';
import {LegendRow} from '../charts/Legend';

/** From the top of a column down. */
const PARTS = [
  ['disposable', 'chartGood'],
  ['otherFixed', 'chartNeutral'],
  ['living', 'accentSoft'],
  ['commute', 'star'],
  ['rent', 'accent'],
] as const;

export function MonthCard({result}: {result: MoveResult}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {before, after} = result;
  const parts = PARTS.filter(
    ([part]) => before[part] !== ZERO || after[part] !== ZERO,
  );
  return (
    <TitledCard
      icon="wallet-outline"
      tint="green"
      title={t('scenarios.move.whereItGoes')}>
      <Columns
        label={t('scenarios.move.fields.income')}
        columns={(['before', 'after'] as const).map(when => ({
          label: t(`scenarios.move.${when}`),
          value: format.money(result[when].income),
          parts: parts
            .map(([part, color]) => ({amount: result[when][part], color}))
            .reverse(),
        }))}
      />
      <Stack>
        {parts.map(([part, color]) => (
          <LegendRow
            key={part}
            swatch={color}
            variant="small"
            label={t(`scenarios.move.parts.${part}`)}
            value={`${format.money(before[part])} → ${format.money(after[part])}`}
          />
        ))}
      </Stack>
    </TitledCard>
  );
}
