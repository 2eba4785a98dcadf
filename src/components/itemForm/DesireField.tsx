import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChangeItemValues} from '../../hooks/useItemForm';
import {radius, space, themedStyles} from '../../styles';
import {Field, Row, StarPicker, Text} from '../base';

const LEVELS = ['passing', 'mild', 'clear', 'strong', 'urgent'] as const;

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
  const label = t('itemForm.desire');
  const level = LEVELS[value - 1];
  return (
    <Field label={label}>
      <Row spread wrap gap="none" style={[styles.box, !locked && styles.open]}>
        <StarPicker
          label={label}
          value={value}
          disabled={locked}
          onChange={desire => onChange({desire})}
        />
        <Text variant="small" color="secondary" style={styles.level}>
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
  level: {paddingHorizontal: 10, paddingVertical: 6},
}));
