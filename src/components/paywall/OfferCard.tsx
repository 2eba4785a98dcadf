import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import type {Offer} from '../../rules/offers';
import {isPack} from '../../rules/products';
import {space, themedStyles, useDisplay} from '../../styles';
import {Icon, IconBadge, Pill, Row, Stack, Text, TouchableCard} from '../base';
import {SCENARIO_LOOKS} from '../scenarios/scenarioLooks';
import {billingPeriod, productName} from './wording';

const NAME_WIDTH = 96;

const PLAN_ICONS = {
  yearly: 'calendar-outline',
  monthly: 'calendar-clear-outline',
  lifetime: 'infinite-outline',
} as const;

interface OfferCardProps {
  offer: Offer;
  chosen: boolean;
  disabled: boolean;
  onPick(): void;
}

export function OfferCard({offer, chosen, disabled, onPick}: OfferCardProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const {textScale} = useDisplay();
  const {product, standing, displayPrice} = offer;
  const forSale = standing === 'forSale';
  const period = billingPeriod(product);
  const name = productName(product, t);
  const billed = t(`paywall.billed.${period}`);
  const mark = forSale
    ? undefined
    : t(
        `paywall.standing.${standing === 'owned' && period !== 'once' ? 'current' : standing}`,
      );
  const saving =
    forSale &&
    offer.saving &&
    t('paywall.saving', {percent: format.percent(offer.saving)});
  return (
    <TouchableCard
      role="radio"
      label={[name, mark ?? `${displayPrice} ${billed}`, saving]
        .filter(Boolean)
        .join(', ')}
      aria-checked={chosen}
      disabled={disabled || !forSale}
      onPress={onPick}
      testID={`offer-${product}`}
      style={[styles.card, chosen && styles.chosen]}>
      {isPack(product) ? (
        <IconBadge {...SCENARIO_LOOKS[product]} />
      ) : (
        <IconBadge icon={PLAN_ICONS[product]} tint="indigo" />
      )}
      <Row fill spread wrap style={styles.lines}>
        <Stack fill gap="none" style={{minWidth: NAME_WIDTH * textScale}}>
          <Text weight="medium">{name}</Text>
          {forSale && (
            <Text variant="small" color="secondary">
              <Text variant="cardTitle">{displayPrice}</Text> {billed}
            </Text>
          )}
        </Stack>
        {saving ? <Pill tint="green" label={saving} /> : null}
        {mark ? (
          <Pill
            tint={standing === 'owned' ? 'green' : 'grey'}
            icon="checkmark"
            label={mark}
          />
        ) : null}
      </Row>
      {forSale && (
        <Icon
          name={chosen ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={chosen ? 'link' : 'secondary'}
        />
      )}
    </TouchableCard>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingHorizontal: space.md,
    borderWidth: 2,
    borderColor: colors.card,
  },
  chosen: {borderColor: colors.accent},
  lines: {rowGap: space.xs},
}));
