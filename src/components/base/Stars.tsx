import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {layout} from '../../styles';
import {Row} from './Flex';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const LEVELS = [1, 2, 3, 4, 5];

export const Stars = memo(function StarRow({
  value,
  size = 13,
}: {
  value: number;
  size?: number;
}) {
  const {t} = useTranslation();
  return (
    <Row
      gap="none"
      accessible
      role="img"
      aria-label={t('common.stars', {count: value})}>
      {LEVELS.map(level => (
        <Icon
          key={level}
          name="star"
          size={size}
          color={level <= value ? 'star' : 'rule'}
        />
      ))}
    </Row>
  );
});

export function StarPicker({
  label,
  value,
  onChange,
  disabled,
}: {
  label: string;
  value: number;
  onChange(value: number): void;
  disabled?: boolean;
}) {
  const {t} = useTranslation();
  return (
    <Row gap="none" role="radiogroup" aria-label={label}>
      {LEVELS.map(level => (
        <Touchable
          key={level}
          role="radio"
          label={t('common.stars', {count: level})}
          aria-checked={level === value}
          disabled={disabled}
          onPress={() => onChange(level)}
          style={layout.centred}>
          <Icon
            name={level <= value ? 'star' : 'star-outline'}
            size={28}
            color={level <= value ? 'star' : 'chartNeutral'}
          />
        </Touchable>
      ))}
    </Row>
  );
}
