import {useTranslation} from 'react-i18next';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Pill,
  Screen,
} from '../components/base';
import {CurveCard} from '../components/cost/CurveCard';
import {GoalDelayCard} from '../components/cost/GoalDelayCard';
import {HoursHero} from '../components/cost/HoursHero';
import {SavingsCard} from '../components/cost/SavingsCard';
import {SqueezeCard} from '../components/cost/SqueezeCard';
import {SubstitutesCard} from '../components/cost/SubstitutesCard';
import {VerdictNotice} from '../components/cost/VerdictNotice';
import {Countdown} from '../components/items/Countdown';
import {DecisionButtons} from '../components/items/DecisionButtons';
import {WishCard} from '../components/items/WishCard';
import {WhatIfPanel} from '../components/whatIf/WhatIfPanel';
import {useFormat} from '../hooks/useFormat';
import type {WhatIfState} from '../hooks/useWhatIf';
import type {Finances} from '../rules/cost/simulation';
import type {ItemCost} from '../rules/cost/whatIf';
import {canUndoBlock} from '../rules/items';
import type {Money} from '../rules/money';
import {isOpen, type Item} from '../rules/records';

export type CostInput =
  'profile' | 'balance' | 'substitutes' | 'budgets' | 'goals';

interface ItemDetailScreenProps {
  item: Item;
  cost: ItemCost;
  finances: Finances;
  whatIf: WhatIfState;
  onBack(): void;
  onEdit(): void;
  onDelete(): void;
  onAddToSandbox(): void;
  onBuy(): void;
  onGiveUp(): void;
  onUndo(): void;
  onRegret(): void;
  onKeepPrice(price: Money): void;
  onOpenInput(input: CostInput): void;
}

function footerFor(
  {
    item,
    cost,
    finances: {today},
    whatIf,
    onKeepPrice,
    onBuy,
    onGiveUp,
    onUndo,
  }: ItemDetailScreenProps,
  undoLabel: string,
) {
  if (!isOpen(item)) {
    return (
      item.status === 'blocked' &&
      canUndoBlock(item, today) && (
        <Button
          variant="outline"
          icon="arrow-undo-outline"
          label={undoLabel}
          onPress={onUndo}
        />
      )
    );
  }
  return whatIf.question ? (
    <WhatIfPanel
      whatIf={whatIf}
      cost={cost}
      today={today}
      onKeepPrice={onKeepPrice}
    />
  ) : (
    <DecisionButtons
      item={item}
      onBuy={onBuy}
      onGiveUp={onGiveUp}
      onWhatIf={() => whatIf.ask('price')}
    />
  );
}

export function ItemDetailScreen(props: ItemDetailScreenProps) {
  const {item, cost, finances, whatIf, onOpenInput} = props;
  const {t} = useTranslation();
  const format = useFormat();
  const {today} = finances;
  const open = isOpen(item);
  const openProfile = () => onOpenInput('profile');
  const status = open ? (
    <Countdown named item={item} />
  ) : (
    <Pill
      tint={item.status === 'blocked' ? 'green' : 'indigo'}
      label={t(`common.status.${item.status}`)}
    />
  );
  return (
    <Screen
      title={item.name}
      onBack={props.onBack}
      actions={
        <>
          {open && (
            <IconButton
              icon="git-compare-outline"
              size={22}
              label={t('cost.addToSandbox')}
              onPress={props.onAddToSandbox}
            />
          )}
          <IconButton
            icon="create-outline"
            size={22}
            label={t('common.edit')}
            onPress={props.onEdit}
          />
          <IconButton
            icon="trash-outline"
            size={22}
            label={t('common.delete')}
            onPress={props.onDelete}
          />
        </>
      }
      hero={<HoursHero cost={cost} status={status} onProfile={openProfile} />}
      footer={footerFor(props, t('common.undo'))}>
      {cost.verdict && <VerdictNotice verdict={cost.verdict} today={today} />}
      {item.status === 'blocked' && (
        <Notice
          icon="shield-checkmark-outline"
          tint="green"
          message={t('cost.blockedOn', {date: format.fullDate(item.decidedOn)})}
        />
      )}
      {item.status === 'bought' && (
        <ListGroup>
          <ListRow
            icon="bag-check-outline"
            label={t('reminders.regret.title')}
            value={item.regret && t(`revisit.answers.${item.regret}`)}
            note={t('cost.boughtOn', {date: format.fullDate(item.decidedOn)})}
            onPress={props.onRegret}
          />
        </ListGroup>
      )}
      <SubstitutesCard cost={cost} onEdit={() => onOpenInput('substitutes')} />
      <SavingsCard
        cost={cost}
        annualReturn={finances.profile.annualReturn}
        onEdit={openProfile}
      />
      {open && (
        <>
          <SqueezeCard
            squeeze={cost.squeeze}
            hasBudgets={finances.budgets.length > 0}
            onEdit={() => onOpenInput('budgets')}
          />
          <GoalDelayCard cost={cost} onEdit={() => onOpenInput('goals')} />
          <CurveCard
            curve={cost.curve}
            onMovePurchase={whatIf.moveTo}
            onUpdateBalance={() => onOpenInput('balance')}
            onProfile={openProfile}
          />
        </>
      )}
      <WishCard withBadge item={item} today={today} />
    </Screen>
  );
}
