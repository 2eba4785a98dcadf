import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../components/base';
import {
  BonusResult,
  type ApplyProps,
} from '../components/scenarios/bonus/BonusResult';
import {CarResult} from '../components/scenarios/car/CarResult';
import {
  CartResult,
  type SetUpProps,
} from '../components/scenarios/cart/CartResult';
import {MoveResult} from '../components/scenarios/move/MoveResult';
import {PhoneResult} from '../components/scenarios/phone/PhoneResult';
import type {RunActions} from '../components/scenarios/ResultPage';
import type {ScenarioRun} from '../rules/records';

export function ScenarioResultScreen({
  run,
  pendingTotal,
  onApply,
  onSetUpProfile,
  ...actions
}: {run: ScenarioRun} & RunActions & ApplyProps & SetUpProps) {
  switch (run.type) {
    case 'bonus':
      return (
        <BonusResult
          {...actions}
          run={run}
          pendingTotal={pendingTotal}
          onApply={onApply}
        />
      );
    case 'cart':
      return (
        <CartResult {...actions} run={run} onSetUpProfile={onSetUpProfile} />
      );
    case 'phone':
      return <PhoneResult {...actions} run={run} />;
    case 'move':
      return <MoveResult {...actions} run={run} />;
    case 'car':
      return <CarResult {...actions} run={run} />;
  }
}

export function MissingRunScreen({onBack}: {onBack(): void}) {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.sections.Scenarios')} onBack={onBack}>
      <EmptyState
        icon="trash-outline"
        tint="grey"
        title={t('scenarios.gone')}
      />
    </Screen>
  );
}
