import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {ChangeItemValues} from '../../hooks/useItemForm';
import {radius, space, themedStyles} from '../../styles';
import {Field, Row, StarPicker, Text} from '../base';

const LEVELS = ['passing', 'mild', 'clear', 'strong', 'urgent'] as const;
// Every level asks for the same room, so that choosing one never moves the form.
const LEVEL_WIDTH = 76;

interface DesireFieldProps {
  value: number;
  locked: boolean;
  onChange: ChangeItemValues;
}

export const DesireField = memo(function DesireStars({
  value,
  locked,
  onChange,
}: DesireFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const label = t('itemForm.desire');
  const level = LEVELS[value - 1];
  return (
    <Field label={label}>
      <Row wrap gap="none" style={[styles.box, !locked && styles.open]}>
        <StarPicker
          label={label}
          value={value}
          disabled={locked}
          onChange={desire => onChange({desire})}
        />
        <Text
          variant="small"
          color="secondary"
          align="right"
          style={[styles.level, {flexBasis: LEVEL_WIDTH * fontScale}]}>
          {level && t(`itemForm.desireLevels.${level}`)}
        </Text>
      </Row>
    </Field>
  );
});

const useStyles = themedStyles(({colors}) => ({
  box: {
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  open: {backgroundColor: colors.card},
  level: {flexGrow: 1, paddingHorizontal: 10, paddingVertical: space.xs},
}));
