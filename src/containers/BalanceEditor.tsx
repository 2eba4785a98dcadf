import {BalanceSheet} from '../components/profile/BalanceSheet';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {suggestBalance} from '../rules/balance';
import {selectProfile} from '../store/selectors/finances';
import {selectToday} from '../store/selectors/session';
import {confirmBalance} from '../store/thunks/profile';

export function BalanceEditor({onClose}: {onClose(): void}) {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const today = useAppSelector(selectToday);
  return (
    <BalanceSheet
      suggestion={suggestBalance(profile, today)}
      onSave={amount => {
        dispatch(confirmBalance(amount));
        onClose();
      }}
      onClose={onClose}
    />
  );
}
