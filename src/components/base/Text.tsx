import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  fonts,
  MAX_FONT_SCALE,
  stylesFrom,
  typeScale,
  useInks,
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
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        variants[variant],
        inks[color],
        align && aligns[align],
        weight && weights[weight],
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const weights = stylesFrom(fonts, fontFamily => ({fontFamily}));
const aligns = StyleSheet.create({
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
