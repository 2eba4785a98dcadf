import {useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {
  fonts,
  layout,
  MAX_FONT_SCALE,
  radius,
  space,
  themedStyles,
  typeScale,
  useTheme,
} from '../../styles';
import {Row} from './Flex';
import {Icon} from './Icon';
import {Text} from './Text';

interface FieldProps {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({message}: {message: string}) {
  return (
    <Row gap="xs" accessible role="alert" aria-live="polite">
      <Icon name="alert-circle" size={15} color="over" />
      <Text variant="small" color="over" style={layout.fill}>
        {message}
      </Text>
    </Row>
  );
}

/** A label above any control, with its hint or error below. */
export function Field({
  label,
  optional,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Row spread style={styles.inset}>
        <Text
          variant="small"
          weight="medium"
          color="secondary"
          style={layout.shrink}>
          {label}
        </Text>
        {optional && (
          <Text variant="caption" color="secondary">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onBlur'> {
  value: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  prefix?: string;
  /** A unit, or a small control. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  optional,
  hint,
  error,
  prefix,
  suffix,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} optional={optional} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}>
        {prefix ? <Text color="secondary">{prefix}</Text> : null}
        <TextInput
          autoComplete="off"
          {...input}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {typeof suffix === 'string' ? (
          <Text variant="label" color="secondary">
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({colors}) => ({
  field: {gap: 6},
  inset: {paddingHorizontal: 2},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.over},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 72, paddingTop: space.md, textAlignVertical: 'top'},
}));
