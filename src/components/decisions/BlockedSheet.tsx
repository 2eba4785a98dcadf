import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import type {BlockOutcome, GoalOffer} from '../../rules/blockOutcome';
import {
  Button,
  Card,
  Figure,
  Icon,
  IconBadge,
  ListGroup,
  ListRow,
  Notice,
  Row,
  SectionHeader,
  Sheet,
  Stack,
  Text,
} from '../base';

interface BlockedSheetProps {
  names: string[];
  outcome: BlockOutcome;
  onPutTowards(goalId: string): void;
  onUndo(): void;
  onClose(): void;
}

export function BlockedSheet({
  names,
  outcome: {total, hours, offers, deposit},
  onPutTowards,
  onUndo,
  onClose,
}: BlockedSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();

  function gain({completes, days, amount}: GoalOffer) {
    const effects = [
      format.signed(amount),
      days !== undefined &&
        t('decisions.blocked.sooner', {days: format.days(days)}),
      completes && t('decisions.blocked.reached'),
    ];
    return effects.filter(Boolean).join(' · ');
  }

  return (
    <Sheet
      title={
        names.length === 1
          ? t('decisions.blocked.title', {name: names[0]})
          : t('decisions.blocked.titleMany', {number: names.length})
      }
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            grow
            variant="outline"
            label={t('common.undo')}
            onPress={onUndo}
          />
          <Button grow label={t('common.done')} onPress={onClose} />
        </Row>
      }>
      <Card>
        <Stack align="center" gap="xs">
          <IconBadge icon="shield-checkmark-outline" tint="green" size={56} />
          <Figure align="center" color="good">
            {format.money(total)}
          </Figure>
          <Text variant="label" color="secondary" align="center">
            {hours
              ? t('decisions.blocked.keptWithHours', {
                  hours: format.hours(hours),
                })
              : t('decisions.blocked.kept')}
          </Text>
        </Stack>
      </Card>
      {deposit && (
        <Notice
          icon="flag-outline"
          tint="green"
          message={{
            i18nKey: 'decisions.blocked.deposited',
            values: {goal: deposit.goal.name, gain: gain(deposit)},
          }}
        />
      )}
      {offers.length > 0 && (
        <>
          <SectionHeader title={t('decisions.blocked.offer')} />
          <ListGroup>
            {offers.map(offer => (
              <ListRow
                key={offer.goal.id}
                icon="flag-outline"
                tint="pink"
                label={offer.goal.name}
                note={gain(offer)}
                trailing={
                  <Icon name="add-circle-outline" size={26} color="link" />
                }
                onPress={() => onPutTowards(offer.goal.id)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}
