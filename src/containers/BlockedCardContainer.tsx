import {useIsFocused} from '@react-navigation/native';
import {BlockedCard} from '../components/wishList/BlockedCard';
import {useAppSelector} from '../hooks/useStore';
import {selectBlockedFigures} from '../store/selectors/wishList';

export function BlockedCardContainer() {
  const figures = useAppSelector(selectBlockedFigures);
  return <BlockedCard {...figures} inView={useIsFocused()} />;
}
