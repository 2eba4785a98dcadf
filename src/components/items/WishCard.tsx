import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {daysBetween, type LocalDate} from '../../rules/calendar';
import type {Item} from '../../rules/records';
import {layout} from '../../styles';
import {Card, Row, Stack, Stars, Text} from '../base';
import {ItemBadge} from './ItemBadge';

/** The wish as the user put it down: when, from where, how strongly and in what words. */
export function WishCard({
  item,
  today,
  withBadge,
}: {
  item: Item;
  today: LocalDate;
  withBadge?: boolean;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const day =
    daysBetween(item.createdOn, today) === 1
      ? t('revisit.yesterday')
      : format.day(item.createdOn, today);
  return (
    <Card>
      <Row gap="md">
        {withBadge && <ItemBadge item={item} size={item.photoPath ? 72 : 40} />}
        <Stack fill>
          <Row spread wrap>
            <Text variant="small" color="secondary" style={layout.shrink}>
              {t(`revisit.added.${item.source}`, {day})}
            </Text>
            <Stars value={item.desire} size={15} />
          </Row>
          {item.note ? (
            <Text>{t('revisit.quote', {note: item.note})}</Text>
          ) : null}
        </Stack>
      </Row>
    </Card>
  );
}
