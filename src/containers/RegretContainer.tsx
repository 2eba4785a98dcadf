import {useTranslation} from 'react-i18next';
import {useToast} from '../hooks/useOverlays';
import {useRouteItem} from '../hooks/useRouteItem';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import type {StackProps} from '../navigation/routes';
import {isOpen} from '../rules/records';
import {ItemGoneScreen} from '../screens/ItemGoneScreen';
import {RegretScreen} from '../screens/RegretScreen';
import {selectToday} from '../store/selectors/session';
import {answerRegret} from '../store/thunks/decisions';

export function RegretContainer({
  navigation,
  route: {
    params: {itemId},
  },
}: StackProps<'Regret'>) {
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const item = useRouteItem(itemId);
  const today = useAppSelector(selectToday);
  if (!item) {
    return <ItemGoneScreen reason="deleted" onClose={navigation.goBack} />;
  }
  if (item.status !== 'bought') {
    return (
      <ItemGoneScreen
        reason={isOpen(item) ? 'undecided' : 'blocked'}
        name={item.name}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <RegretScreen
      item={item}
      today={today}
      onClose={navigation.goBack}
      onAnswer={answer => {
        dispatch(answerRegret(itemId, answer));
        navigation.goBack();
        toast({
          message: t(answer === 'no' ? 'revisit.goodNews' : 'revisit.noted'),
        });
      }}
    />
  );
}
