import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {runningSubscription, type Offer} from '../rules/offers';
import type {ProductKey} from '../rules/products';
import {buyProduct, restorePurchases} from '../store/thunks/billing';
import {useConfirm, useToast} from './useOverlays';
import {useServices} from './useServices';
import {useAppDispatch, useAppSelector} from './useStore';

const TONES = {
  purchased: undefined,
  scheduled: undefined,
  restored: undefined,
  nothingToRestore: undefined,
  refused: 'error',
  unavailable: 'error',
} as const;

/** Buying, restoring and managing, each telling the user how it ended. */
export function usePurchases() {
  const {t} = useTranslation();
  const {billing} = useServices();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const confirm = useConfirm();
  const subscriptionId = useAppSelector(
    state => runningSubscription(state.entitlements)?.productId,
  );
  const [busy, setBusy] = useState<'buying' | 'restoring'>();
  const [awaited, setAwaited] = useState<ProductKey>();

  function announce(outcome: keyof typeof TONES | 'cancelled') {
    if (outcome !== 'cancelled') {
      toast({message: t(`paywall.outcome.${outcome}`), tone: TONES[outcome]});
    }
  }

  const manage = () =>
    billing
      .manageSubscription(subscriptionId)
      .catch(() => announce('unavailable'));

  async function urgeToCancel() {
    const agreed = await confirm({
      title: t('paywall.stillSubscribed.title'),
      message: t('paywall.stillSubscribed.message'),
      confirmLabel: t('paywall.manage'),
      cancelLabel: t('paywall.stillSubscribed.later'),
    });
    if (agreed) {
      await manage();
    }
  }

  async function buy({id, product}: Offer) {
    setBusy('buying');
    const outcome = await dispatch(buyProduct(id));
    setBusy(undefined);
    if (outcome === 'pending') {
      setAwaited(product);
    } else if (
      outcome === 'purchased' &&
      product === 'lifetime' &&
      subscriptionId
    ) {
      await urgeToCancel();
    } else {
      announce(outcome);
    }
  }

  async function restore() {
    setBusy('restoring');
    announce(await dispatch(restorePurchases()));
    setBusy(undefined);
  }

  return {busy, awaited, buy, restore, manage, announce};
}
