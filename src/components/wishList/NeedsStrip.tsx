import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {Month} from '../../rules/calendar';
import type {Need} from '../../rules/wishList/needs';
import {layout, radius, space, themedStyles, type Tint} from '../../styles';
import {shortName} from '../../utils/shortName';
import {Icon, IconButton, Row, Text, Touchable, type IconName} from '../base';

const ICONS: Record<Need['kind'], IconName> = {
  cooled: 'notifications-outline',
  regret: 'chatbubble-ellipses-outline',
  balance: 'wallet-outline',
  spending: 'calendar-outline',
};

interface LineProps {
  icon: IconName;
  tint: Tint;
  message: string;
  /** Spelled out where the message does not imply where it leads. */
  destination?: string;
  onPress(): void;
  /** In place of the chevron. */
  control?: ReactNode;
}

function Line({icon, tint, message, destination, onPress, control}: LineProps) {
  const styles = useStyles();
  return (
    <Row gap="none">
      <Touchable
        label={destination ? `${message} ${destination}` : message}
        onPress={() => onPress()}
        style={[styles.line, !control && styles.lineAlone]}>
        <Icon name={icon} color={tint} />
        <Text variant="small" color={tint} style={layout.fill}>
          {message}
          {destination ? (
            <Text
              variant="small"
              weight="semibold"
              color={tint}>{` ${destination}`}</Text>
          ) : null}
        </Text>
        {!control && <Icon name="chevron-forward" size={16} color={tint} />}
      </Touchable>
      {control}
    </Row>
  );
}

interface NeedsStripProps {
  needs: readonly Need[];
  remindersRefused: boolean;
  onOpen(need: Need): void;
  onDismissSpending(month: Month): void;
  onOpenSettings(): void;
}

/** The most pressing need, with the others one tap away. */
export function NeedsStrip({
  needs,
  remindersRefused,
  onOpen,
  onDismissSpending,
  onOpenSettings,
}: NeedsStripProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [expanded, setExpanded] = useState(false);
  if (needs.length === 0 && !remindersRefused) {
    return null;
  }
  const tint = needs.length > 0 ? 'amber' : 'grey';
  const others = needs.length - 1;

  function messageOf(need: Need): string {
    switch (need.kind) {
      case 'balance':
        return t('wishList.needs.balance', {date: format.date(need.enteredOn)});
      case 'spending':
        return t('wishList.needs.spending');
      default:
        return t(`wishList.needs.${need.kind}${need.count > 1 ? 'Many' : ''}`, {
          number: format.number(need.count),
          name: shortName(need.item.name),
        });
    }
  }

  function controlOf(need: Need): ReactNode {
    if (need.kind === 'spending') {
      return (
        <IconButton
          icon="close-outline"
          size={20}
          color={tint}
          label={t('wishList.needs.dismissSpending')}
          onPress={() => onDismissSpending(need.month)}
        />
      );
    }
    return (
      need === needs[0] &&
      others > 0 && (
        <Touchable
          label={
            expanded
              ? t('wishList.needs.fewer')
              : t('wishList.needs.more', {number: others})
          }
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
          style={styles.toggle}>
          {!expanded && (
            <Text
              variant="small"
              weight="semibold"
              color={tint}>{`+${others}`}</Text>
          )}
          <Icon
            name={expanded ? 'chevron-up' : 'chevron-down'}
            size={16}
            color={tint}
          />
        </Touchable>
      )
    );
  }

  return (
    <View testID="needs" style={[styles.strip, styles[tint]]}>
      {(expanded ? needs : needs.slice(0, 1)).map(need => (
        <Line
          key={need.kind}
          icon={ICONS[need.kind]}
          tint={tint}
          message={messageOf(need)}
          control={controlOf(need)}
          onPress={() => onOpen(need)}
        />
      ))}
      {remindersRefused && (
        <Line
          icon="notifications-off-outline"
          tint={tint}
          message={t('wishList.needs.notificationsOff')}
          destination={t('common.openSettings')}
          onPress={onOpenSettings}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({tints}) => ({
  strip: {marginTop: space.lg, borderRadius: radius.card},
  amber: {backgroundColor: tints.amber.fill},
  grey: {backgroundColor: tints.grey.fill},
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingVertical: space.sm,
  },
  lineAlone: {paddingRight: 14},
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    paddingLeft: space.xs,
    paddingRight: 14,
  },
}));
