import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartLine, Category, OpenItem} from '../../../rules/records';
import {lineFromWish} from '../../../rules/scenarios/cart';
import {mostWantedFirst} from '../../../rules/scenarios/wishes';
import {newId} from '../../../store/newId';
import {Button, Row} from '../../base';
import {WishPicker} from '../form/WishPicker';
import {CartLineSheet} from './CartLineSheet';

interface AddLinesProps {
  lines: readonly CartLine[];
  wishes: readonly OpenItem[];
  categories: readonly Category[];
  onAdd(lines: CartLine[]): void;
}

export function AddLines({lines, wishes, categories, onAdd}: AddLinesProps) {
  const {t} = useTranslation();
  const [source, setSource] = useState<'typed' | 'wishes'>();
  const close = () => setSource(undefined);
  const available = useMemo(() => {
    const inCart = new Set(lines.map(({id}) => id));
    return mostWantedFirst(wishes.filter(({id}) => !inCart.has(id)));
  }, [lines, wishes]);
  return (
    <Row wrap>
      <Button
        grow
        small
        variant="soft"
        icon="add"
        label={t('scenarios.cart.addLine')}
        onPress={() => setSource('typed')}
      />
      {available.length > 0 && (
        <Button
          grow
          small
          variant="soft"
          icon="heart-outline"
          label={t('scenarios.cart.fromWishes')}
          onPress={() => setSource('wishes')}
        />
      )}
      {source === 'typed' && (
        <CartLineSheet
          categories={categories}
          onSave={line => onAdd([{...line, id: newId()}])}
          onClose={close}
        />
      )}
      {source === 'wishes' && (
        <WishPicker
          wishes={available}
          onClose={close}
          onDone={ids => {
            onAdd(
              available.filter(({id}) => ids.includes(id)).map(lineFromWish),
            );
            close();
          }}
        />
      )}
    </Row>
  );
}
