import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {memo} from 'react';
import {inkOf, useTheme, type Ink} from '../../styles';

export type IconName = IoniconsIconName;

export const Icon = memo(function Glyph({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: Ink;
}) {
  const theme = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={inkOf(theme, color)} />
  );
});
