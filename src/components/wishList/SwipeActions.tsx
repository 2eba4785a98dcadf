import {useRecyclingState} from '@shopify/flash-list';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type {RowAction} from '../../rules/wishList/actions';
import {COLUMN_WIDTH, layout, radius, space, themedStyles} from '../../styles';
import {Icon, Text, type IconName} from '../base';

const ACTION_WIDTH = 74;
const ICONS: Record<RowAction, IconName> = {
  giveUp: 'shield-checkmark-outline',
  buy: 'bag-check-outline',
  undo: 'arrow-undo-outline',
  delete: 'trash-outline',
};

/** Shared by a list's rows, so that opening one closes the last. */
export type OpenRow = RefObject<RefObject<SwipeableMethods | null> | null>;

export const closeRow = (openRow: OpenRow) => openRow.current?.current?.close();

function takeTurn(openRow: OpenRow, row: OpenRow['current']) {
  if (openRow.current !== row) {
    closeRow(openRow);
  }
  openRow.current = row;
}

// Swipeable is costly to render, so a reused row hands it new content through a context instead of props.
const Slots = createContext<{children?: ReactNode; buttons?: ReactNode}>({});
const Slot = ({name}: {name: 'children' | 'buttons'}) =>
  useContext(Slots)[name];
const renderButtons = () => <Slot name="buttons" />;

interface SwipeActionsProps {
  /** What the row shows. The list reuses rows, and a reused one starts closed. */
  subject: unknown;
  actions: readonly RowAction[];
  onAction(action: RowAction): void;
  openRow: OpenRow;
  children: ReactNode;
}

export function SwipeActions({
  subject,
  actions,
  onAction,
  openRow,
  children,
}: SwipeActionsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const [revealed, setRevealed] = useRecyclingState(false, [subject]);

  useEffect(() => {
    if (openRow.current === row) {
      row.current?.reset();
    }
  }, [subject, openRow]);

  const conceal = useCallback(() => setRevealed(false), [setRevealed]);
  const reveal = useCallback(() => {
    takeTurn(openRow, row);
    setRevealed(true);
  }, [openRow, setRevealed]);

  // The buttons exist only while they can be seen, which keeps rows light and screen readers clear of them.
  const buttons = (
    <View style={[styles.actions, {width: actions.length * ACTION_WIDTH}]}>
      {revealed &&
        actions.map(action => (
          <Pressable
            key={action}
            role="button"
            aria-label={t(`common.${action}`)}
            onPress={() => {
              row.current?.close();
              onAction(action);
            }}
            style={({pressed}) => [
              layout.centred,
              styles.action,
              styles[action],
              pressed && styles.pressed,
            ]}>
            <Icon name={ICONS[action]} color="onBand" />
            <Text
              variant="caption"
              weight="medium"
              color="onBand"
              align="center"
              maxFontSizeMultiplier={1.4}>
              {t(`common.${action}`)}
            </Text>
          </Pressable>
        ))}
    </View>
  );

  const swipeable = useMemo(
    () => (
      <Swipeable
        ref={row}
        overshootRight={false}
        rightThreshold={ACTION_WIDTH / 2}
        // A closed row leaves drags to the right to the drawer.
        dragOffsetFromLeft={revealed ? undefined : COLUMN_WIDTH}
        renderRightActions={renderButtons}
        onSwipeableOpenStartDrag={reveal}
        onSwipeableClose={conceal}
        containerStyle={styles.frame}>
        <Slot name="children" />
      </Swipeable>
    ),
    [revealed, reveal, conceal, styles],
  );
  return <Slots value={{children, buttons}}>{swipeable}</Slots>;
}

const useStyles = themedStyles(({colors, shadows}) => ({
  frame: {borderRadius: radius.card, boxShadow: shadows.card},
  actions: {flexDirection: 'row'},
  action: {
    flex: 1,
    gap: space.xs,
    marginLeft: space.xs,
    borderRadius: radius.card,
  },
  giveUp: {backgroundColor: colors.goodFill},
  buy: {backgroundColor: colors.primaryFill},
  undo: {backgroundColor: colors.primaryFill},
  delete: {backgroundColor: colors.dangerFill},
  pressed: {opacity: 0.65},
}));
