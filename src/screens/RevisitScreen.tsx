import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  IconBadge,
  RichText,
  Row,
  Screen,
  StatTile,
  StatTiles,
} from '../components/base';
import {VerdictNotice} from '../components/cost/VerdictNotice';
import {QuestionHero} from '../components/items/QuestionHero';
import {WishCard} from '../components/items/WishCard';
import {useClock} from '../hooks/useClock';
import {useFormat} from '../hooks/useFormat';
import type {LocalDate} from '../rules/calendar';
import {hasCooledOff} from '../rules/cooling';
import {isOverrun} from '../rules/cost/squeeze';
import type {ItemCost} from '../rules/cost/whatIf';
import type {OpenItem} from '../rules/records';
import type {RegretRecord} from '../rules/regretRecord';
import {layout} from '../styles';

const TILES = 3;

function KeyCosts({
  cost: {work, squeeze, goals, savings, substitutes},
}: {
  cost: ItemCost;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const tiles = [
    ...(work
      ? [{label: t('revisit.work'), value: format.hours(work.hours)}]
      : []),
    ...squeeze.own.filter(isOverrun).map(({overrun}) => ({
      label: t('revisit.overBudget'),
      value: format.money(overrun),
    })),
    ...goals.flatMap(({goal, days}) =>
      days ? {label: goal.name, value: `+${format.days(days)}`} : [],
    ),
    ...savings.slice(-1).map(({years, value}) => ({
      label: t('revisit.invested', {years}),
      value: format.money(value),
    })),
    ...substitutes
      .filter(({count}) => count > 0)
      .slice(0, 1)
      .map(({substitute, count}) => ({
        label: t('revisit.sameAs'),
        value: `${format.number(count)} ${format.substitute(substitute, count)}`,
      })),
  ];
  return (
    <StatTiles gap="sm">
      {tiles.slice(0, TILES).map((tile, index) => (
        <StatTile key={index} {...tile} />
      ))}
    </StatTiles>
  );
}

function OwnRecord({
  record: {source, answered, regretted},
}: {
  record: RegretRecord;
}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon="bulb-outline" tint="amber" size={32} />
        <RichText
          variant="small"
          style={layout.fill}
          i18nKey={regretted > 0 ? 'revisit.record' : 'revisit.cleanRecord'}
          values={{
            answered,
            regretted,
            after: t(`revisit.after.${source ?? 'any'}`),
          }}
        />
      </Row>
    </Card>
  );
}

interface RevisitScreenProps {
  item: OpenItem;
  cost: ItemCost;
  record?: RegretRecord;
  today: LocalDate;
  onClose(): void;
  onGiveUp(): void;
  onExtend(): void;
  onBuy(): void;
  onDetails(): void;
}

export function RevisitScreen({
  item,
  cost,
  record,
  today,
  onClose,
  onGiveUp,
  onExtend,
  onBuy,
  onDetails,
}: RevisitScreenProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const cooled = useClock(now => hasCooledOff(item, now));
  return (
    <Screen
      onClose={onClose}
      hero={
        <QuestionHero
          item={item}
          question={t('reminders.revisit.title')}
          facts={[
            format.money(item.price),
            cooled
              ? t('revisit.cooledFor', {hours: item.coolingHours})
              : undefined,
          ]}
        />
      }
      footer={
        <>
          <Button
            variant="good"
            icon="shield-checkmark-outline"
            label={t('common.giveUp')}
            onPress={onGiveUp}
          />
          <Row wrap>
            <Button
              grow
              variant="outline"
              label={t('revisit.extend')}
              onPress={onExtend}
            />
            <Button
              grow
              variant="outline"
              label={t('common.buy')}
              onPress={onBuy}
            />
          </Row>
        </>
      }>
      <WishCard item={item} today={today} />
      <KeyCosts cost={cost} />
      {cost.verdict?.kind === 'belowZero' && (
        <VerdictNotice verdict={cost.verdict} today={today} />
      )}
      {record && <OwnRecord record={record} />}
      <Button variant="link" label={t('revisit.details')} onPress={onDetails} />
    </Screen>
  );
}
