import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {ListGroup, ListRow, Notice, SectionHeader} from '../../base';
import {WishPicker, WishCheckRow, type Wish} from '../form/WishPicker';

const SHOWN_INLINE = 4;

interface BonusWishesProps {
  wishes: readonly Wish[];
  ticked: string[];
  onChange(ticked: string[]): void;
}

export function BonusWishes({wishes, ticked, onChange}: BonusWishesProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SectionHeader
        title={t('scenarios.bonus.wishes')}
        count={ticked.length || undefined}
      />
      {wishes.length === 0 ? (
        <Notice
          icon="heart-outline"
          tint="grey"
          message={t('scenarios.bonus.noWishes')}
        />
      ) : (
        <ListGroup>
          {wishes.slice(0, SHOWN_INLINE).map(wish => (
            <WishCheckRow
              key={wish.id}
              wish={wish}
              ticked={ticked}
              onChange={onChange}
            />
          ))}
          {wishes.length > SHOWN_INLINE && (
            <ListRow
              icon="list-outline"
              label={t('scenarios.bonus.allWishes')}
              value={t('scenarios.bonus.tickedOf', {
                ticked: format.number(ticked.length),
                all: format.number(wishes.length),
              })}
              onPress={() => setPicking(true)}
            />
          )}
        </ListGroup>
      )}
      {picking && (
        <WishPicker
          wishes={wishes}
          initiallyTicked={ticked}
          onClose={() => setPicking(false)}
          onDone={ids => {
            onChange(ids);
            setPicking(false);
          }}
        />
      )}
    </>
  );
}
