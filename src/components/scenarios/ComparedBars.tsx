import {useFormat} from '../../hooks/useFormat';
import {decimal, larger, type Money} from '../../rules/money';
import {Bar, Stack, ValueRow} from '../base';

export interface ComparedAmount {
  label: string;
  amount: Money;
  /** Shown in place of the bare amount. */
  value?: string;
}

/** Two amounts on one scale. The second is drawn in the stronger colour. */
export function ComparedBars({
  pair,
}: {
  pair: readonly [ComparedAmount, ComparedAmount];
}) {
  const format = useFormat();
  const sizeOf = ({amount}: ComparedAmount) => decimal(amount).abs();
  const whole = larger(sizeOf(pair[0]), sizeOf(pair[1]));
  return (
    <Stack>
      {pair.map((side, index) => {
        const short = decimal(side.amount).lt(0);
        const color = index === 0 ? 'accentSoft' : 'accent';
        return (
          <Stack key={index} gap="xs">
            <ValueRow
              variant="small"
              label={side.label}
              value={side.value ?? format.money(side.amount)}
              color={short ? 'over' : undefined}
            />
            <Bar
              whole={whole}
              parts={[
                {value: sizeOf(side), color: short ? 'chartOver' : color},
              ]}
            />
          </Stack>
        );
      })}
    </Stack>
  );
}
