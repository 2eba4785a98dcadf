import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {foldNumerals} from '../../rules/numerals';
import {layout, space} from '../../styles';
import {StyleSheet} from 'react-native';
import {TextField, type TextFieldProps} from './Field';
import {Pill} from './Pill';
import {Touchable} from './Touchable';

/** With `signed`, a toggle enters the minus that the iOS decimal pad lacks. */
export function MoneyField({
  signed,
  ...field
}: TextFieldProps & {signed?: boolean}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {value, onChangeText, onBlur} = field;
  const folded = foldNumerals(value).trim();
  const negative = folded.startsWith('-');
  const signToggle = (
    <Touchable
      role="checkbox"
      label={t('common.belowZero')}
      aria-checked={negative}
      onPress={() => onChangeText(negative ? folded.slice(1) : `−${folded}`)}
      style={[layout.centred, styles.sign]}>
      <Pill tint={negative ? 'red' : 'grey'} label="+/−" />
    </Touchable>
  );
  return (
    <TextField
      inputMode="decimal"
      prefix={format.symbol}
      suffix={signed && signToggle}
      {...field}
      onBlur={() => {
        onChangeText(format.asUnderstood(value));
        onBlur?.();
      }}
    />
  );
}

const styles = StyleSheet.create({sign: {marginRight: -space.sm}});
