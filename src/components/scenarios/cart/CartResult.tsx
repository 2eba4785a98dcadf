import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {decimal, sum} from '../../../rules/money';
import {cartVerdict} from '../../../rules/scenarios/cart';
import {Notice, StatTile, StatTiles, TitledCard} from '../../base';
import {Columns} from '../charts/Columns';
import {Legend} from '../charts/Legend';
import {ResultPage, type ResultProps} from '../ResultPage';
import {SCENARIO_LOOKS} from '../scenarioLooks';
import {
  CartDelayCard,
  CartSqueezeCard,
  TopLinesCard,
  type NamedOption,
} from './CartCards';
import {cartWorking} from './cartWorking';

export interface SetUpProps {
  /** Given while the profile has no hourly rate. */
  onSetUpProfile?(): void;
}

const discountOf = ({offer, coupon}: NamedOption) => sum([offer, coupon]);

export function CartResult(props: ResultProps<'cart'> & SetUpProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {run, onEdit, onSetUpProfile} = props;
  const {result} = run;
  const verdict = cartVerdict(run);
  const single = verdict === 'fewLines';
  const everything = {
    ...result.everything,
    label: t('scenarios.cart.everything'),
  };
  const top = {...result.top, label: t('scenarios.cart.top')};
  const options = single
    ? ([everything] as const)
    : ([everything, top] as const);
  const keeps = verdict === 'topCheaper';
  const hours = keeps ? result.differenceHours : everything.hours;
  return (
    <ResultPage
      {...props}
      headline={{
        label: keeps ? t('scenarios.cart.keeps') : everything.label,
        amount: keeps ? result.difference : everything.total,
        notes: [
          t('scenarios.cart.lines', {count: run.inputs.lines.length}),
          hours && t('scenarios.ofWork', {hours: format.hours(decimal(hours))}),
        ],
      }}
      working={cartWorking(run, options, t, format)}>
      <Notice
        icon="bulb-outline"
        tint={keeps ? 'green' : 'indigo'}
        message={{
          i18nKey: `scenarios.cart.verdict.${verdict}`,
          values: {
            everything: format.money(everything.total),
            top: format.money(top.total),
          },
        }}
      />
      <TitledCard {...SCENARIO_LOOKS.cart} title={t('scenarios.cart.checkout')}>
        <Columns
          label={t('scenarios.cart.checkout')}
          columns={options.map(option => ({
            label: option.label,
            value: format.money(option.total),
            parts: [
              {amount: option.total, color: 'accent'},
              {amount: discountOf(option), color: 'chartGoodSoft'},
            ],
          }))}
        />
        {discountOf(everything).gt(0) && (
          <Legend
            keys={[
              {label: t('scenarios.cart.toPay'), color: 'accent'},
              {label: t('scenarios.cart.discounts'), color: 'chartGoodSoft'},
            ]}
          />
        )}
      </TitledCard>
      {everything.hours ? (
        <StatTiles>
          {options.map(option => (
            <StatTile
              key={option.label}
              label={t('scenarios.cart.workFor', {option: option.label})}
              value={format.hours(decimal(option.hours ?? 0))}
            />
          ))}
        </StatTiles>
      ) : (
        <Notice
          icon="time-outline"
          tint="indigo"
          message={t(
            onSetUpProfile ? 'scenarios.cart.noWage' : 'scenarios.cart.newWage',
          )}
          onPress={onSetUpProfile ?? onEdit}
        />
      )}
      {!single && <TopLinesCard run={run} />}
      {everything.squeeze.length > 0 ? (
        options.map(option => (
          <CartSqueezeCard key={option.label} option={option} />
        ))
      ) : (
        <Notice
          icon="pie-chart-outline"
          tint="grey"
          message={t('scenarios.cart.noCategories')}
        />
      )}
      {everything.delays.length > 0 && <CartDelayCard options={options} />}
    </ResultPage>
  );
}
