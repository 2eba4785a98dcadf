import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {estimateBalance} from '../../rules/cost/cashFlow';
import type {Curve} from '../../rules/cost/curve';
import {Notice, TitledCard, ValueRow} from '../base';
import {CostPrompt} from './CostCard';

export const CURVE_LOOK = {icon: 'pulse-outline', tint: 'indigo'} as const;

export interface CurveInputs {
  onUpdateBalance(): void;
  onProfile(): void;
}

/** Asks for what a curve lacks. One drawn from a stale balance would miss the paydays since. */
export function NoCurveCard({
  stale,
  onUpdateBalance,
  onProfile,
}: CurveInputs & {stale?: Curve}) {
  const {t} = useTranslation();
  const format = useFormat();
  const heading = {...CURVE_LOOK, title: t('cost.curve.title')};
  if (!stale) {
    return (
      <CostPrompt
        {...heading}
        message={t('cost.curve.prompt')}
        input={{label: t('common.setUpProfile'), onPress: onProfile}}
      />
    );
  }
  const {flow, start} = stale;
  return (
    <TitledCard {...heading}>
      <ValueRow
        quiet
        label={t('cost.curve.entered', {
          date: format.day(flow.balanceOn, start),
        })}
        value={format.money(flow.balance)}
      />
      <ValueRow
        label={t('cost.curve.estimated')}
        value={format.money(estimateBalance(flow, start))}
      />
      <Notice
        icon="wallet-outline"
        tint="amber"
        message={t('cost.curve.stale')}
        onPress={onUpdateBalance}
      />
    </TitledCard>
  );
}
