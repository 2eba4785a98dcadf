import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {radius, space, themedStyles, useDisplay} from '../../styles';
import {Field, Row, StarPicker, Text} from '../base';

const LEVELS = ['passing', 'mild', 'clear', 'strong', 'urgent'] as const;

interface DesireFieldProps {
  value: number;
  locked?: boolean;
  onChange(changes: {desire: number}): void;
}

export const DesireField = memo(function DesireStars({
  value,
  locked,
  onChange,
}: DesireFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {cramped} = useDisplay();
  const label = t('itemForm.desire');
  const level = LEVELS[value - 1];
  const words = level && t(`itemForm.desireLevels.${level}`);
  return (
    <Field label={label} hint={cramped ? words : undefined}>
      <Row gap="none" style={[styles.box, !locked && styles.open]}>
        <StarPicker
          label={label}
          value={value}
          disabled={locked}
          onChange={desire => onChange({desire})}
        />
        {!cramped && (
          <Text
            variant="small"
            color="secondary"
            align="right"
            style={styles.level}>
            {words}
          </Text>
        )}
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
  level: {flex: 1, paddingRight: 10},
}));
