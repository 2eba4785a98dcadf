import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type {ReactNode} from 'react';
import {inkOf, useDisplay, useTheme, type Ink} from '../../styles';

export type IconName = IoniconsIconName;

const LARGEST_SCALED = 26;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Ink;
  /** A small icon grows with the text, unless its frame does not. */
  fixed?: boolean;
  children?: ReactNode;
}

export function Icon({size = 20, color = 'text', fixed, ...glyph}: IconProps) {
  const theme = useTheme();
  const {graphicScale} = useDisplay();
  const scaled = fixed ? size : Math.min(size * graphicScale, LARGEST_SCALED);
  return (
    <Ionicons
      aria-hidden
      {...glyph}
      size={Math.max(size, scaled)}
      color={inkOf(theme, color)}
    />
  );
}
