import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {decimal} from '../../../rules/money';
import type {CartOption, RunOf} from '../../../rules/records';
import {subtotalOf} from '../../../rules/scenarios/cart';
import {Bar, Divider, Stack, Text, TitledCard, ValueRow} from '../../base';
import {SqueezeBar} from '../../cost/SqueezeCard';
import {CartLineRow} from './CartLineRow';

export type NamedOption = CartOption & {label: string};

interface OptionsProps {
  options: readonly [NamedOption, ...NamedOption[]];
}

const asSqueezeLine = (line: CartOption['squeeze'][number]) => ({
  category: {name: line.name, monthlyLimit: line.limit},
  spent: line.spent,
  charge: decimal(line.charge),
  overrun: decimal(line.overrun),
  alreadyOver: decimal(line.alreadyOver),
});

export function CartSqueezeCard({option}: {option: NamedOption}) {
  const {t} = useTranslation();
  return (
    <TitledCard
      icon="pie-chart-outline"
      tint="red"
      title={`${t('cost.squeeze.title')} · ${option.label}`}>
      {option.squeeze.map(line => (
        <SqueezeBar key={line.categoryId} line={asSqueezeLine(line)} />
      ))}
      {option.squeeze.length === 0 && (
        <Text variant="small" color="secondary">
          {t('scenarios.cart.untouched')}
        </Text>
      )}
    </TitledCard>
  );
}

export function CartDelayCard({options}: OptionsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <TitledCard
      icon="flag-outline"
      tint="pink"
      title={t('scenarios.cart.delay')}>
      {options[0].delays.map((goal, index) => (
        <Stack key={goal.goalId}>
          <Text variant="label" weight="medium">
            {goal.name}
          </Text>
          {options.map(({label, delays}) => {
            const days = delays[index]?.days;
            return (
              <Stack key={label} gap="xs">
                <ValueRow
                  variant="small"
                  label={label}
                  value={
                    days === undefined
                      ? t('common.cannotEstimate')
                      : t('cost.goals.later', {days: format.days(days)})
                  }
                />
                {days !== undefined && (
                  <Bar
                    whole={Math.max(days, goal.days ?? 0)}
                    parts={[{value: days, color: 'star'}]}
                  />
                )}
              </Stack>
            );
          })}
        </Stack>
      ))}
    </TitledCard>
  );
}

export function TopLinesCard({run: {inputs, result}}: {run: RunOf<'cart'>}) {
  const {t} = useTranslation();
  const format = useFormat();
  const rest = inputs.lines.filter(({id}) => !result.topIds.includes(id));
  return (
    <TitledCard
      icon="trophy-outline"
      tint="amber"
      title={t('scenarios.cart.yourTop')}
      note={t('scenarios.cart.ranking')}>
      {result.topIds
        .flatMap(id => inputs.lines.find(line => line.id === id) ?? [])
        .map(line => (
          <CartLineRow key={line.id} line={line} />
        ))}
      <Divider />
      <ValueRow
        quiet
        variant="small"
        label={t('scenarios.cart.leftOut', {count: rest.length})}
        value={format.money(subtotalOf(rest))}
      />
    </TitledCard>
  );
}
