import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {Money} from '../../rules/money';
import {space} from '../../styles';
import {Button, CheckRow, Divider, Row} from '../base';

interface FoundPricesProps {
  /** Likeliest first. */
  prices: readonly Money[];
  itemHasPhoto: boolean;
  onChoose(price: Money, keepPhoto: boolean): void;
}

export function FoundPrices({
  prices,
  itemHasPhoto,
  onChoose,
}: FoundPricesProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [answer, setAnswer] = useState<boolean>();
  const keepPhoto = answer ?? !itemHasPhoto;
  return (
    <>
      <Row wrap testID="found-prices">
        {prices.map((price, rank) => (
          <Button
            key={price}
            small
            grow
            variant={rank === 0 ? 'soft' : 'outline'}
            label={format.money(price)}
            onPress={() => onChoose(price, keepPhoto)}
          />
        ))}
      </Row>
      <View style={styles.toCardEdges}>
        <Divider />
        <CheckRow
          label={t('photo.keep')}
          note={itemHasPhoto ? t('photo.keepReplaces') : undefined}
          checked={keepPhoto}
          onChange={setAnswer}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toCardEdges: {margin: -space.lg, marginTop: space.xs},
});
