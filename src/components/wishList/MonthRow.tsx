import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {Month} from '../../rules/calendar';
import type {MonthFold} from '../../rules/wishList/entries';
import {layout, space} from '../../styles';
import {Icon, Pill, Row, Stack, Text, TouchableCard} from '../base';

export function MonthRow({
  fold,
  onToggle,
}: {
  fold: MonthFold;
  onToggle(month: Month): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const name = format.month(fold.month);
  const total = format.money(fold.blockedTotal);
  const counts = t('wishList.monthCounts', {
    bought: format.number(fold.bought.length),
    blocked: format.number(fold.blocked.length),
  });
  return (
    <TouchableCard
      label={name}
      accessibilityHint={`${counts}. ${t('common.status.blocked')} ${total}`}
      aria-expanded={fold.unfolded}
      onPress={() => onToggle(fold.month)}
      style={styles.row}>
      <Row fill spread wrap>
        <Stack gap="none" style={layout.shrink}>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="small" color="secondary">
            {counts}
          </Text>
        </Stack>
        {fold.blocked.length > 0 && (
          <Pill tint="green" icon="shield-checkmark-outline" label={total} />
        )}
      </Row>
      <Icon
        name={fold.unfolded ? 'chevron-up' : 'chevron-down'}
        size={18}
        color="secondary"
      />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingVertical: space.md},
});
