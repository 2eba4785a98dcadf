import {useTranslation} from 'react-i18next';
import {Button, Notice, Screen} from '../components/base';
import {Checkout} from '../components/paywall/Checkout';
import {OfferList} from '../components/paywall/OfferList';
import {ProPitch, ScenarioPitch} from '../components/paywall/Pitch';
import {
  SmallPrint,
  type SmallPrintProps,
} from '../components/paywall/SmallPrint';
import {StoreDown, StoreLoading} from '../components/paywall/StoreStates';
import type {StoreStatus} from '../hooks/useStoreProducts';
import type {Offer, ProStatus} from '../rules/offers';
import type {ProductKey} from '../rules/products';
import type {ScenarioType} from '../rules/records';

interface PaywallScreenProps extends SmallPrintProps {
  /** The scenario that the user tried to open. */
  scenario?: ScenarioType;
  pro: ProStatus;
  status: StoreStatus;
  offers: Offer[];
  chosen?: Offer;
  busy?: 'buying' | 'restoring';
  /** The product whose payment is waiting for approval. */
  awaited?: ProductKey;
  onPick(product: ProductKey): void;
  onBuy(offer: Offer): void;
  onRetry(): void;
  onRestore(): void;
  onBack(): void;
}

export function PaywallScreen({
  scenario,
  pro,
  status,
  offers,
  chosen,
  busy,
  awaited,
  onPick,
  onBuy,
  onRetry,
  onRestore,
  onManage,
  onLegal,
  onBack,
}: PaywallScreenProps) {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('paywall.title')}
      onBack={onBack}
      actions={
        busy !== 'buying' && (
          <Button
            variant="band"
            label={t('paywall.restore')}
            busy={busy === 'restoring'}
            onPress={onRestore}
          />
        )
      }
      hero={
        scenario ? <ScenarioPitch type={scenario} /> : <ProPitch pro={pro} />
      }
      footer={
        chosen && (
          <Checkout
            offer={chosen}
            subscribed={pro === 'subscribed'}
            waiting={awaited === chosen.product}
            busy={busy === 'buying'}
            disabled={busy === 'restoring'}
            onBuy={() => onBuy(chosen)}
          />
        )
      }>
      {pro === 'lapsed' && (
        <Notice
          icon="time-outline"
          tint="amber"
          message={t('paywall.lapsed')}
        />
      )}
      {pro === 'lifetimeAndSubscribed' && (
        <Notice
          icon="alert-circle-outline"
          tint="amber"
          message={t('paywall.stillSubscribed.message')}
          onPress={onManage}
        />
      )}
      {status === 'loading' && <StoreLoading />}
      {status === 'unavailable' && <StoreDown onRetry={onRetry} />}
      {status === 'ready' && (
        <OfferList
          offers={offers}
          scenario={scenario}
          chosen={chosen?.product}
          disabled={!!busy}
          onPick={onPick}
        />
      )}
      <SmallPrint onManage={onManage} onLegal={onLegal} />
    </Screen>
  );
}
