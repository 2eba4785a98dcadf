import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {
  isOverrun,
  type Squeeze,
  type SqueezeLine,
} from '../../rules/cost/squeeze';
import {smaller} from '../../rules/money';
import type {Category} from '../../rules/records';
import {Bar, Disclosure, Divider, Stack, Text, ValueRow} from '../base';
import {CostCard, CostPrompt} from './CostCard';

type NamedLine = Omit<SqueezeLine, 'category'> & {
  category: Pick<Category, 'name' | 'monthlyLimit'>;
};

export function SqueezeBar({line}: {line: NamedLine}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {category, spent, charge, overrun, alreadyOver} = line;
  const over = isOverrun(line);
  return (
    <Stack accessible>
      <ValueRow
        label={category.name}
        value={t(over ? 'cost.squeeze.over' : 'cost.squeeze.left', {
          amount: format.money(overrun.abs()),
        })}
        color={over ? 'over' : 'good'}
      />
      <Bar
        whole={category.monthlyLimit}
        parts={[
          {value: smaller(spent, category.monthlyLimit), color: 'chartNeutral'},
          {value: over ? charge.minus(overrun) : charge, color: 'accent'},
          {value: overrun, color: 'chartOver'},
        ]}
      />
      <ValueRow
        quiet
        variant="caption"
        label={t('cost.squeeze.spent', {amount: format.money(spent)})}
        value={t('cost.squeeze.limit', {
          amount: format.money(category.monthlyLimit),
        })}
      />
      {alreadyOver.gt(0) && (
        <Text variant="caption" color="secondary">
          {t('cost.squeeze.already', {amount: format.money(alreadyOver)})}
        </Text>
      )}
    </Stack>
  );
}

const bars = (lines: SqueezeLine[]) =>
  lines.map(line => <SqueezeBar key={line.category.id} line={line} />);

export function SqueezeCard({
  squeeze: {own, others},
  hasBudgets,
  onEdit,
}: {
  squeeze: Squeeze;
  hasBudgets: boolean;
  onEdit(): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const heading = {
    icon: 'pie-chart-outline',
    tint: 'red',
    title: t('cost.squeeze.title'),
  } as const;
  if (!hasBudgets) {
    return (
      <CostPrompt
        {...heading}
        message={t('cost.squeeze.prompt')}
        input={{label: t('cost.squeeze.add'), onPress: onEdit}}
      />
    );
  }
  if (others.length === 0 && !own.some(isOverrun)) {
    return null;
  }
  const working = () =>
    [...own, ...others].map(({category, spent, charge, overrun}) => ({
      label: t('cost.squeeze.working', {name: category.name}),
      sum: `${format.money(spent)} + ${format.money(charge)} − ${format.money(category.monthlyLimit)} = ${format.money(overrun)}`,
    }));
  return (
    <CostCard
      {...heading}
      working={working}
      input={{label: t('cost.squeeze.input'), onPress: onEdit}}>
      {bars(own)}
      {own.length > 0 && others.length > 0 && <Divider />}
      {others.length > 0 && (
        <Disclosure label={t('cost.squeeze.others')} reveal={own.length === 0}>
          {bars(others)}
        </Disclosure>
      )}
    </CostCard>
  );
}
