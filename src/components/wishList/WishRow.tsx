import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useTap} from '../../hooks/useTap';
import type {Item} from '../../rules/records';
import {actionsFor, type RowAction} from '../../rules/wishList/actions';
import {radius, space, themedStyles} from '../../styles';
import {closeRow, SwipeActions, type OpenRow} from './SwipeActions';
import {useWishLabel, WishSummary, type WishSummaryProps} from './WishSummary';

interface WishRowProps extends WishSummaryProps {
  openRow: OpenRow;
  onOpen(item: Item): void;
  onAction(action: RowAction, item: Item): void;
}

export const WishRow = memo(function SwipeableWish({
  item,
  wage,
  today,
  openRow,
  onOpen,
  onAction,
}: WishRowProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const label = useWishLabel(item);
  const actions = actionsFor(item, today);
  const {status, coolingUntil} = item;
  const spokenActions = useMemo(
    () => actions.map(name => ({name, label: t(`common.${name}`)})),
    [actions, t],
  );
  const tap = useTap(() => {
    closeRow(openRow);
    onOpen(item);
  });

  return (
    <SwipeActions
      subject={item}
      actions={actions}
      openRow={openRow}
      onAction={action => onAction(action, item)}>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={
          status === 'cooling' && coolingUntil
            ? t('wishList.until', {time: format.weekdayAndTime(coolingUntil)})
            : undefined
        }
        accessibilityActions={spokenActions}
        onAccessibilityAction={({nativeEvent}) => {
          const action = actions.find(name => name === nativeEvent.actionName);
          if (action) {
            onAction(action, item);
          }
        }}
        {...tap}
        style={({pressed}) => [styles.row, pressed && styles.pressed]}>
        <WishSummary item={item} wage={wage} today={today} />
      </Pressable>
    </SwipeActions>
  );
});

const useStyles = themedStyles(({colors, tints}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  pressed: {backgroundColor: tints.grey.fill},
}));
