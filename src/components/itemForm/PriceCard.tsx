import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {CostPreview} from '../../rules/itemPreview';
import type {Money} from '../../rules/money';
import {space, themedStyles} from '../../styles';
import {Button, Card, FieldError, Figure, Row, Text} from '../base';
import {CostPills} from './CostPills';
import {PriceInput, type PriceInputProps} from './PriceInput';

function PriceLabel() {
  const {t} = useTranslation();
  return (
    <Text variant="small" weight="medium" color="secondary">
      {t('itemForm.price')}
    </Text>
  );
}

interface PriceCardProps extends PriceInputProps {
  cost?: CostPreview;
  onReadPhoto(): void;
}

export function PriceCard({cost, onReadPhoto, ...input}: PriceCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {error} = input.field;
  return (
    <Card style={[styles.card, !!error && styles.invalid]}>
      <Row spread wrap style={styles.header}>
        <PriceLabel />
        <Button
          variant="link"
          icon="image-outline"
          label={t('photo.readPrice')}
          onPress={onReadPhoto}
        />
      </Row>
      <PriceInput {...input} />
      <View style={styles.below}>
        {cost && <CostPills {...cost} />}
        {error ? <FieldError message={error} /> : null}
        {!cost && !error && (
          <Text variant="caption" color="secondary">
            {t('itemForm.priceHint')}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function LockedPriceCard({price}: {price: Money}) {
  const format = useFormat();
  return (
    <Card style={useStyles().locked}>
      <PriceLabel />
      <Figure>{format.money(price)}</Figure>
    </Card>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {
    gap: 0,
    paddingTop: space.xs,
    borderWidth: 1,
    borderColor: colors.card,
  },
  invalid: {borderColor: colors.over},
  locked: {gap: space.xs},
  header: {rowGap: 0},
  // As tall as a row of pills, so that the form stays still at the first digit.
  below: {minHeight: 22, marginTop: space.sm, justifyContent: 'center'},
}));
