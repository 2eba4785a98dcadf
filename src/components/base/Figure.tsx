import {StyleSheet, View} from 'react-native';
import {useWidth} from '../../hooks/useWidth';
import {typeScale, useDisplay} from '../../styles';
import {widthInEms} from '../../utils/textWidth';
import {Text, type TextProps} from './Text';

/** The largest size, up to the variant's own, at which the text fits the view that takes `onLayout`. */
export function useFittedType(
  text: string,
  variant: keyof typeof typeScale = 'figure',
) {
  const {width, onLayout} = useWidth();
  const {textScale} = useDisplay();
  const {fontSize, lineHeight} = typeScale[variant];
  const fitting = width > 0 ? width / (widthInEms(text) * fontSize) : Infinity;
  const scale = Math.min(textScale, fitting);
  return {
    onLayout,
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
