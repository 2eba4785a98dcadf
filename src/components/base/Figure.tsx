import {useState} from 'react';
import {
  PixelRatio,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {MAX_FONT_SCALE, typeScale} from '../../styles';
import {Text, type TextProps} from './Text';

/** The text's width in ems, a little over for Geist at any weight. */
function widthInEms(text: string): number {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return (
    text.length * 0.66 -
    count(/[\s.,'’]/g) * 0.36 +
    count(/[%₩\u2e80-\uffff]/g) * 0.36
  );
}

/** The largest size, up to the variant's own, at which the text fits the view that takes `onLayout`. */
export function useFittedType(
  text: string,
  variant: keyof typeof typeScale = 'figure',
) {
  const [width, setWidth] = useState(0);
  const {fontSize, lineHeight} = typeScale[variant];
  const fitting = width > 0 ? width / (widthInEms(text) * fontSize) : Infinity;
  const scale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE, fitting);
  return {
    onLayout: (event: LayoutChangeEvent) =>
      setWidth(event.nativeEvent.layout.width),
    size: {
      fontSize: fontSize * scale,
      lineHeight: lineHeight * Math.max(1, scale),
    },
  };
}

/** A figure that stays on one line, shrinking to fit its parent's width. In a Row, wrap it in a filling View. */
export function Figure({
  children,
  variant = 'figure',
  ...props
}: Omit<TextProps, 'children' | 'style'> & {children: string}) {
  const {onLayout, size} = useFittedType(children, variant);
  return (
    <View style={styles.frame} onLayout={onLayout}>
      <Text
        {...props}
        variant={variant}
        numberOfLines={1}
        allowFontScaling={false}
        style={size}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({frame: {alignSelf: 'stretch'}});
