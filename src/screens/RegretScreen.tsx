import {useTranslation} from 'react-i18next';
import {Icon, ListGroup, ListRow, Screen, Text} from '../components/base';
import {QuestionHero} from '../components/items/QuestionHero';
import {WishCard} from '../components/items/WishCard';
import {useFormat} from '../hooks/useFormat';
import type {LocalDate} from '../rules/calendar';
import {
  REGRET_ANSWERS,
  type BoughtItem,
  type RegretAnswer,
} from '../rules/records';

const LOOKS = {
  yes: {icon: 'sad-outline', tint: 'amber'},
  no: {icon: 'happy-outline', tint: 'green'},
  neutral: {icon: 'remove-circle-outline', tint: 'grey'},
} as const;

export function RegretScreen({
  item,
  today,
  onAnswer,
  onClose,
}: {
  item: BoughtItem;
  today: LocalDate;
  onAnswer(answer: RegretAnswer): void;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Screen
      onClose={onClose}
      hero={
        <QuestionHero
          item={item}
          question={t('reminders.regret.title')}
          facts={[
            format.money(item.price),
            t('revisit.boughtOn', {date: format.fullDate(item.decidedOn)}),
          ]}
        />
      }>
      <WishCard item={item} today={today} />
      <ListGroup>
        {REGRET_ANSWERS.map(answer => (
          <ListRow
            key={answer}
            {...LOOKS[answer]}
            label={t(`revisit.answers.${answer}`)}
            note={t(`revisit.meanings.${answer}`)}
            value={item.regret === answer ? t('revisit.yourAnswer') : undefined}
            trailing={
              item.regret === answer && (
                <Icon name="checkmark-circle" size={24} color="link" />
              )
            }
            onPress={() => onAnswer(answer)}
          />
        ))}
      </ListGroup>
      <Text variant="small" color="secondary" align="center">
        {t('revisit.why')}
      </Text>
    </Screen>
  );
}
