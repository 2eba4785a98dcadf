import {useTranslation} from 'react-i18next';
import type {Offer} from '../../rules/offers';
import {Button, Notice, Text} from '../base';
import {billingPeriod, productName} from './wording';

interface CheckoutProps {
  offer: Offer;
  subscribed: boolean;
  waiting: boolean;
  busy: boolean;
  disabled: boolean;
  onBuy(): void;
}

/** The one button that charges, with what it commits the user to. */
export function Checkout({
  offer,
  subscribed,
  waiting,
  onBuy,
  ...state
}: CheckoutProps) {
  const {t} = useTranslation();
  if (waiting) {
    return (
      <Notice
        icon="hourglass-outline"
        tint="blue"
        message={t('paywall.waiting')}
      />
    );
  }
  const period = billingPeriod(offer.product);
  const once = subscribed ? 'besideSubscription' : 'once';
  const recurring = subscribed ? 'replaces' : 'renews';
  return (
    <>
      <Button
        {...state}
        label={t(`paywall.action.${period}`, {
          name: productName(offer.product, t),
          price: offer.displayPrice,
        })}
        onPress={onBuy}
      />
      <Text variant="caption" color="secondary" align="center">
        {t(`paywall.commitment.${period === 'once' ? once : recurring}`)}
      </Text>
    </>
  );
}
