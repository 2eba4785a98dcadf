import {View} from 'react-native';
import {layout, useTheme, type Tint} from '../../styles';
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
  const {tints} = useTheme();
  return (
    <View
      style={[
        layout.centred,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: tints[tint].fill,
        },
      ]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tint} />
    </View>
  );
}
