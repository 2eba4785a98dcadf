import {layout, type Ink} from '../../styles';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** White by default, for the band. */
  color?: Ink;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onBand',
  size = 24,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[layout.centred, disabled && styles.disabled]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({disabled: {opacity: 0.35}});
