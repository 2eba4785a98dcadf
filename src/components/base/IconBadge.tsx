import {View} from 'react-native';
import {layout, useFills, type Tint} from '../../styles';
import {Icon, type IconName} from './Icon';

export function IconBadge({
  icon,
  tint,
  size = 40,
}: {
  icon: IconName;
  tint: Tint;
  size?: number;
}) {
  const fills = useFills();
  return (
    <View
      style={[
        layout.centred,
        layout.round,
        fills[tint],
        {width: size, height: size},
      ]}>
      <Icon fixed name={icon} size={Math.round(size / 2)} color={tint} />
    </View>
  );
}
