import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {usePurchases} from '../hooks/usePurchases';
import {useAppSelector} from '../hooks/useStore';
import {useStoreProducts} from '../hooks/useStoreProducts';
import type {StackProps} from '../navigation/routes';
import {canOpenScenario, owns} from '../rules/access';
import {chosenOffer, listOffers, proStatus} from '../rules/offers';
import type {ProductKey} from '../rules/products';
import {PaywallScreen} from '../screens/PaywallScreen';

export function PaywallContainer({navigation, route}: StackProps<'Paywall'>) {
  const {scenario, runId} = route.params ?? {};
  const entitlements = useAppSelector(state => state.entitlements);
  const {status, products, load} = useStoreProducts();
  const {busy, awaited, buy, restore, manage, announce} = usePurchases();
  const [picked, setPicked] = useState<ProductKey>();
  const offers = listOffers(products, entitlements);
  const inFront = useIsFocused();
  const unlocked = scenario && canOpenScenario(scenario, entitlements);

  useEffect(() => {
    if (!unlocked || !inFront) {
      return;
    }
    if (runId) {
      navigation.replace('ScenarioResult', {runId});
    } else {
      navigation.replace('ScenarioForm', {type: scenario});
    }
  }, [unlocked, inFront, scenario, runId, navigation]);

  async function retry() {
    if (!(await load())) {
      announce('unavailable');
    }
  }

  return (
    <PaywallScreen
      scenario={scenario}
      pro={proStatus(entitlements)}
      status={status}
      offers={offers}
      chosen={chosenOffer(offers, entitlements, {picked, scenario})}
      busy={busy}
      awaited={awaited && !owns(awaited, entitlements) ? awaited : undefined}
      onPick={setPicked}
      onBuy={buy}
      onRetry={retry}
      onRestore={restore}
      onManage={manage}
      onLegal={page => navigation.navigate('Legal', {page})}
      onBack={navigation.goBack}
    />
  );
}
