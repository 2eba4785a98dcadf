import {useTranslation} from 'react-i18next';
import {useDecisions} from '../hooks/useDecisions';
import {useFormat} from '../hooks/useFormat';
import {useToast} from '../hooks/useOverlays';
import {useRouteItem} from '../hooks/useRouteItem';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import type {StackProps} from '../navigation/routes';
import {itemCost} from '../rules/cost/whatIf';
import {isOpen} from '../rules/records';
import {ItemGoneScreen} from '../screens/ItemGoneScreen';
import {RevisitScreen} from '../screens/RevisitScreen';
import {selectFinances} from '../store/selectors/finances';
import {selectRegretRecord} from '../store/selectors/regretRecord';
import {extendWait} from '../store/thunks/decisions';

export function RevisitContainer({
  navigation,
  route: {
    params: {itemId},
  },
}: StackProps<'Revisit'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const decisions = useDecisions();
  const item = useRouteItem(itemId);
  const finances = useAppSelector(selectFinances);
  const record = useAppSelector(
    state => item && selectRegretRecord(state, item.source),
  );
  if (!item || !isOpen(item)) {
    return (
      <ItemGoneScreen
        reason={item?.status ?? 'deleted'}
        name={item?.name}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <RevisitScreen
      item={item}
      cost={itemCost(item, finances)}
      record={record}
      today={finances.today}
      onClose={navigation.goBack}
      onDetails={() => navigation.replace('ItemDetail', {itemId})}
      onBuy={() => decisions.buy(item, navigation.goBack)}
      onGiveUp={() => {
        navigation.goBack();
        decisions.giveUp([item]);
      }}
      onExtend={() => {
        // A second tap can land while the screen slides away.
        const until = navigation.isFocused() && dispatch(extendWait(itemId));
        if (until) {
          navigation.goBack();
          toast({
            message: t('revisit.extended', {
              until: format.weekdayAndTime(until),
            }),
          });
        }
      }}
    />
  );
}
