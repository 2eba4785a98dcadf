import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PixelRatio, TextInput} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {ItemForm} from '../../hooks/useItemForm';
import {MAX_FONT_SCALE, themedStyles, typeScale, useTheme} from '../../styles';
import {Row, Text} from '../base';

const CHARACTER_EMS = 0.6;

export interface PriceInputProps {
  field: ReturnType<ItemForm['field']>;
  autoFocus: boolean;
  onNext(): void;
}

/** The large figure, which shrinks so that all of a long amount stays in view. */
export function PriceInput({field, autoFocus, onNext}: PriceInputProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const [width, setWidth] = useState(0);
  const {error, onBlur, ...input} = field;
  const ems = `${format.symbol} ${input.value}`.length * CHARACTER_EMS;
  const fontSize = Math.min(
    typeScale.figure.fontSize *
      Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE),
    width > 0 ? Math.max(width / ems, typeScale.heading.fontSize) : Infinity,
  );
  return (
    <Row onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text
        aria-hidden
        weight="light"
        color="secondary"
        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * 1.2}}>
        {format.symbol}
      </Text>
      <TextInput
        {...input}
        aria-label={t('itemForm.price')}
        accessibilityHint={error}
        autoFocus={autoFocus}
        autoComplete="off"
        inputMode="decimal"
        enterKeyHint="next"
        submitBehavior="submit"
        keyboardAppearance={scheme}
        allowFontScaling={false}
        placeholder="0"
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        onSubmitEditing={onNext}
        onBlur={() => {
          input.onChangeText(format.asUnderstood(input.value));
          onBlur();
        }}
        style={[styles.input, {fontSize}]}
      />
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: typeScale.figure.lineHeight,
    padding: 0,
    fontFamily: typeScale.figure.fontFamily,
    letterSpacing: typeScale.figure.letterSpacing,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
