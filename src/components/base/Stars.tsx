import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import {useTranslation} from 'react-i18next';
import {Text as NativeText, View} from 'react-native';
import {layout, useInks} from '../../styles';
import {Row} from './Flex';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const LEVELS = [1, 2, 3, 4, 5];

const STAR = String.fromCodePoint(glyphs.star);

/** One run of text, because a list draws these in every row. */
export function Stars({value, size = 13}: {value: number; size?: number}) {
  const {t} = useTranslation();
  const inks = useInks();
  return (
    <View accessible role="img" aria-label={t('common.stars', {count: value})}>
      <Icon name="star" size={size} color="star">
        {STAR.repeat(value - 1)}
        <NativeText style={inks.rule}>
          {STAR.repeat(LEVELS.length - value)}
        </NativeText>
      </Icon>
    </View>
  );
}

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
