import {useFormat} from '../../hooks/useFormat';
import type {Amount} from '../../rules/money';
import {layout} from '../../styles';
import {BandCard} from './Band';
import {Divider} from './Card';
import {Figure} from './Figure';
import {Stack, Row} from './Flex';
import {Text} from './Text';

export interface TotalCardProps {
  label: string;
  amount: Amount;
  notes: readonly (string | undefined)[];
  testID?: string;
}

export function TotalCard({label, amount, notes, testID}: TotalCardProps) {
  const format = useFormat();
  return (
    <BandCard testID={testID}>
      <Stack gap="none">
        <Text variant="overline" color="onBand">
          {label}
        </Text>
        <Figure color="onBand">{format.money(amount)}</Figure>
      </Stack>
      <Divider onBand />
      <Row spread wrap>
        {notes.filter(Boolean).map(note => (
          <Text key={note} variant="small" color="onBand" style={layout.shrink}>
            {note}
          </Text>
        ))}
      </Row>
    </BandCard>
  );
}
