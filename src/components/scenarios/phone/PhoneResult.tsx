import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {decimal, type Money} from '../../../rules/money';
import {directionOf} from '../../../rules/scenarios/figures';
import {Notice, RichText, Text, TitledCard} from '../../base';
import {Columns} from '../charts/Columns';
import {ComparedBars} from '../ComparedBars';
import {ResultPage, type ResultProps} from '../ResultPage';
import {SCENARIO_LOOKS} from '../scenarioLooks';
import {useYears} from '../useYears';
import {phoneWorking} from './phoneWorking';

export function PhoneResult(props: ResultProps<'phone'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const years = useYears();
  const {inputs, result} = props.run;
  const {keeping, breakEvenYears} = result;
  const covered = decimal(result.netPrice).lte(0);
  const verdict = covered ? 'covered' : directionOf(result.difference);
  const size = (amount: Money) => format.money(decimal(amount).abs());
  return (
    <ResultPage
      {...props}
      headline={{
        label: t('scenarios.phone.newYearly'),
        amount: result.newYearly,
        notes: [
          t('scenarios.phone.afterTradeIn', {
            amount: format.money(result.netPrice),
          }),
          result.hours &&
            t('scenarios.ofWork', {hours: format.hours(decimal(result.hours))}),
        ],
      }}
      working={phoneWorking(props.run, t, format)}>
      <Notice
        icon="bulb-outline"
        tint="indigo"
        message={{
          i18nKey: `scenarios.phone.verdict.${verdict}`,
          values: {amount: size(covered ? result.netPrice : result.difference)},
        }}>
        {keeping && (
          <RichText
            variant="small"
            color="indigo"
            i18nKey={`scenarios.phone.keepVerdict.${directionOf(keeping.difference)}`}
            values={{amount: size(keeping.difference)}}
          />
        )}
      </Notice>
      {!covered && (
        <TitledCard
          {...SCENARIO_LOOKS.phone}
          title={t('scenarios.phone.yearly')}>
          <ComparedBars
            pair={[
              {
                label: t('scenarios.phone.currentYearly'),
                amount: result.currentYearly,
              },
              {label: t('scenarios.phone.newYearly'), amount: result.newYearly},
            ]}
          />
        </TitledCard>
      )}
      {keeping ? (
        <TitledCard
          icon="hourglass-outline"
          tint="amber"
          title={t('scenarios.phone.keepOrChange')}>
          <ComparedBars
            pair={[
              {label: t('scenarios.phone.keep'), amount: keeping.keepYearly},
              {
                label: t('scenarios.phone.change'),
                amount: keeping.changeYearly,
              },
            ]}
          />
          <Text variant="caption" color="secondary">
            {t('scenarios.phone.looksAhead')}
          </Text>
        </TitledCard>
      ) : (
        <Notice
          icon="hourglass-outline"
          tint="grey"
          message={t('scenarios.phone.addKeeping')}
          onPress={props.onEdit}
        />
      )}
      {!covered && (
        <TitledCard
          icon="trending-down-outline"
          tint="green"
          title={t('scenarios.phone.byYears')}>
          <Columns
            label={t('scenarios.phone.byYears')}
            level={{
              label: t('scenarios.phone.currentYearly'),
              amount: result.currentYearly,
            }}
            columns={result.byYears.map(span => ({
              label: years(span.years, 'yearsShort'),
              value: format.number(span.cost),
              parts: [
                {
                  amount: span.cost,
                  color:
                    span.years === Number(inputs.years)
                      ? 'accent'
                      : 'accentSoft',
                },
              ],
            }))}
          />
          {breakEvenYears !== undefined && (
            <RichText
              variant="small"
              i18nKey="scenarios.phone.breakEven"
              values={{years: years(breakEvenYears)}}
            />
          )}
        </TitledCard>
      )}
    </ResultPage>
  );
}
