import {useFormat} from '../../../hooks/useFormat';
import type {CartLine} from '../../../rules/records';
import {lineTotal} from '../../../rules/scenarios/cart';
import {Row, Stack, Stars, Text, ValueRow} from '../../base';
import {ItemBadge} from '../../items/ItemBadge';

export function CartLineRow({line}: {line: CartLine}) {
  const format = useFormat();
  return (
    <Row gap="md">
      <ItemBadge item={line} size={36} />
      <Stack fill gap="xs">
        <ValueRow label={line.name} value={format.money(lineTotal(line))} />
        <Row spread wrap>
          <Stars value={line.desire} />
          {line.quantity > 1 && (
            <Text variant="caption" color="secondary">
              {`${line.quantity} × ${format.money(line.price)}`}
            </Text>
          )}
        </Row>
      </Stack>
    </Row>
  );
}
