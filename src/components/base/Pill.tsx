import {StyleSheet, View} from 'react-native';
import {layout, radius, space, useFills, type Tint} from '../../styles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export function Pill({
  label,
  tint,
  icon,
}: {
  label: string;
  tint: Tint;
  icon?: IconName;
}) {
  const fills = useFills();
  return (
    <View style={[styles.pill, fills[tint]]}>
      {icon && <Icon name={icon} size={13} color={tint} />}
      <Text
        variant="caption"
        weight="medium"
        color={tint}
        style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
});
