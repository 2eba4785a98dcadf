import {Children, Fragment, type ReactNode} from 'react';
import {View} from 'react-native';
import {layout, space, themedStyles, type Tint} from '../../styles';
import {Card} from './Card';
import {Stack} from './Flex';
import {Icon, type IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

/** A card of rows with inset dividers. */
export function ListGroup({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  label: string;
  onPress(): void;
  note?: string;
  value?: string;
  icon?: IconName;
  tint?: Tint;
  leading?: ReactNode;
  /** A chevron by default. */
  trailing?: ReactNode;
  destructive?: boolean;
}

export function ListRow({
  label,
  onPress,
  note,
  value,
  icon,
  tint = 'indigo',
  leading,
  trailing,
  destructive,
  ...state
}: ListRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...state}
      label={label}
      accessibilityHint={[value, note].filter(Boolean).join('. ')}
      onPress={() => onPress()}
      style={styles.row}>
      {leading ??
        (icon && (
          <IconBadge icon={icon} tint={destructive ? 'red' : tint} size={36} />
        ))}
      <Stack fill gap="none">
        <View style={styles.titles}>
          <Text
            color={destructive ? 'over' : 'text'}
            numberOfLines={3}
            style={layout.shrink}>
            {label}
          </Text>
          {value ? (
            <Text variant="label" color="secondary" style={layout.shrink}>
              {value}
            </Text>
          ) : null}
        </View>
        {note ? (
          <Text variant="small" color="secondary">
            {note}
          </Text>
        ) : null}
      </Stack>
      {trailing === undefined ? (
        <Icon name="chevron-forward" size={18} color="secondary" />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  group: {padding: 0, gap: 0},
  divider: {height: 1, marginLeft: space.lg, backgroundColor: colors.rule},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
