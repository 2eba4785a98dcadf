import {View} from 'react-native';
import {radius, themedStyles} from '../../styles';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListGroup';

interface ToggleProps extends Omit<
  ListRowProps,
  'onPress' | 'trailing' | 'role'
> {
  checked: boolean;
  onChange(checked: boolean): void;
}

/** The whole row is the switch, so that it is a full touch target with one name. */
export function SwitchRow({checked, onChange, ...row}: ToggleProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, checked && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={track}
    />
  );
}

export function CheckRow({checked, onChange, ...row}: ToggleProps) {
  const mark = (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={checked ? 'link' : 'secondary'}
    />
  );
  return (
    <ListRow
      {...row}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={mark}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.chartNeutral,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.onBand,
  },
}));
