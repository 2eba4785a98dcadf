import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {decimal, ZERO, type Money} from '../../../rules/money';
import {directionOf} from '../../../rules/scenarios/figures';
import {Notice, RichText, StatTile, StatTiles} from '../../base';
import {ResultPage, type ResultProps} from '../ResultPage';
import {MonthCard} from './MonthCard';
import {moveWorking} from './moveWorking';

const TINTS = {more: 'green', same: 'indigo', less: 'amber'} as const;

export function MoveResult(props: ResultProps<'move'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {inputs, result} = props.run;
  const {before, after, monthlyChange, paybackMonths} = result;
  const verdict = directionOf(monthlyChange);
  const {signed} = format;
  const size = (amount: Money) => format.money(decimal(amount).abs());
  const cost = format.money(inputs.oneOff ?? ZERO);
  return (
    <ResultPage
      {...props}
      headline={{
        label: t('scenarios.move.left.after'),
        amount: after.disposable,
        notes: [
          t('scenarios.move.nowNote', {
            amount: format.money(before.disposable),
          }),
          t('scenarios.move.changeNote', {amount: signed(monthlyChange)}),
        ],
      }}
      working={moveWorking(props.run, t, format)}>
      <Notice
        icon="bulb-outline"
        tint={TINTS[verdict]}
        message={{
          i18nKey: `scenarios.move.verdict.${verdict}`,
          values: {amount: size(monthlyChange)},
        }}>
        {paybackMonths !== undefined && (
          <RichText
            variant="small"
            color={TINTS[verdict]}
            {...(paybackMonths === 'never'
              ? {i18nKey: 'scenarios.move.neverPaysBack', values: {cost}}
              : {
                  i18nKey: 'scenarios.move.paysBack',
                  values: {
                    cost,
                    months: t('scenarios.months', {count: paybackMonths}),
                  },
                })}
          />
        )}
      </Notice>
      {decimal(after.disposable).lt(0) && (
        <Notice
          icon="alert-circle-outline"
          tint="red"
          message={{
            i18nKey: 'scenarios.move.shortfall',
            values: {amount: size(after.disposable)},
          }}
        />
      )}
      <MonthCard result={result} />
      <StatTiles>
        <StatTile
          label={t('scenarios.move.overAYear')}
          value={signed(result.yearlyChange)}
          note={t('scenarios.move.overAYearNote')}
          color={TINTS[verdict]}
        />
        <StatTile
          label={t('scenarios.move.breakEven')}
          value={format.money(result.breakEvenIncome)}
          note={t('scenarios.move.breakEvenNote')}
        />
      </StatTiles>
    </ResultPage>
  );
}
