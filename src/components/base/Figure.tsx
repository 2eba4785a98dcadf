import {useState} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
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

/** A figure that stays on one line, shrinking to fit its parent's width. In a Row, wrap it in a filling View. */
export function Figure({
  children,
  variant = 'figure',
  ...props
}: Omit<TextProps, 'children' | 'style'> & {children: string}) {
  const [width, setWidth] = useState(0);
  const {fontSize, lineHeight} = typeScale[variant];
  const fitting =
    width > 0 ? width / (widthInEms(children) * fontSize) : Infinity;
  const scale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE, fitting);
  return (
    <View
      style={styles.frame}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text
        {...props}
        variant={variant}
        numberOfLines={1}
        allowFontScaling={false}
        style={{
          fontSize: fontSize * scale,
          lineHeight: lineHeight * Math.max(1, scale),
        }}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({frame: {alignSelf: 'stretch'}});
