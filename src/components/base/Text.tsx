import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  fonts,
  inkOf,
  MAX_FONT_SCALE,
  typeScale,
  useTheme,
  type Ink,
} from '../../styles';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: Ink;
  weight?: keyof typeof fonts;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        variants[variant],
        {color: inkOf(theme, color), textAlign: align},
        weight && {fontFamily: fonts[weight]},
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
