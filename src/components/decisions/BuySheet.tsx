import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';
import {plusDays, type LocalDate} from '../../rules/calendar';
import {DEFAULT_REGRET_DAYS} from '../../rules/items';
import type {OpenItem} from '../../rules/records';
import type {BuyChoices} from '../../store/thunks/decisions';
import {useTheme} from '../../styles';
import {shortName} from '../../utils/shortName';
import {Button, CheckRow, ListGroup, ListRow, Sheet} from '../base';

interface BuySheetProps {
  item: OpenItem;
  today: LocalDate;
  categoryName?: string;
  hasBalance: boolean;
  onBuy(choices: BuyChoices): void;
  onClose(): void;
}

export function BuySheet({
  item,
  today,
  categoryName,
  hasBalance,
  onBuy,
  onClose,
}: BuySheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {scheme} = useTheme();
  const {DatePicker} = useServices();
  const [regretOn, setRegretOn] = useState(
    plusDays(today, DEFAULT_REGRET_DAYS),
  );
  const [picking, setPicking] = useState(false);
  const [addToSpent, setAddToSpent] = useState(true);
  const [takeOffBalance, setTakeOffBalance] = useState(true);
  const price = format.money(item.price);
  return (
    <Sheet
      title={t('decisions.buy.title', {name: shortName(item.name)})}
      onClose={onClose}
      footer={
        <Button
          label={t('common.buy')}
          onPress={() => onBuy({regretOn, addToSpent, takeOffBalance})}
        />
      }>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          label={t('decisions.buy.regretDate')}
          value={format.day(regretOn, today)}
          note={t('decisions.buy.regretNote')}
          onPress={() => setPicking(!picking)}
        />
      </ListGroup>
      {picking && (
        <DatePicker
          label={t('decisions.buy.regretDate')}
          value={regretOn}
          min={plusDays(today, 1)}
          locale={format.locale}
          scheme={scheme}
          onPick={setRegretOn}
          onDismiss={() => setPicking(false)}
        />
      )}
      {(categoryName !== undefined || hasBalance) && (
        <ListGroup>
          {categoryName !== undefined && (
            <CheckRow
              icon="pie-chart-outline"
              tint="amber"
              label={t('decisions.buy.addToSpent')}
              note={`${categoryName} ${format.signed(item.price)}`}
              checked={addToSpent}
              onChange={setAddToSpent}
            />
          )}
          {hasBalance && (
            <CheckRow
              icon="wallet-outline"
              tint="green"
              label={t('decisions.buy.takeOffBalance')}
              note={price}
              checked={takeOffBalance}
              onChange={setTakeOffBalance}
            />
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}
