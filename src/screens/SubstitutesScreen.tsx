import {useTranslation} from 'react-i18next';
import {
  AddCard,
  Button,
  Chip,
  EmptyState,
  Field,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Text,
} from '../components/base';
import {substituteIcon} from '../components/settings/substituteIcon';
import {substituteTitle} from '../components/settings/substituteTitle';
import {useFormat} from '../hooks/useFormat';
import type {Simulation} from '../rules/cost/simulation';
import type {Substitute} from '../rules/records';

interface SubstitutesScreenProps {
  /** A sample purchase, which shows each substitute at work. */
  example: Pick<Simulation, 'total' | 'substitutes'>;
  missingDefaults: readonly Substitute[];
  /** Without a substitute, for a new one. */
  onEdit(substitute?: Substitute): void;
  onAddBack(substitute: Substitute): void;
  onBack(): void;
}

export function SubstitutesScreen({
  example,
  missingDefaults,
  onEdit,
  onAddBack,
  onBack,
}: SubstitutesScreenProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const hero = (
    <Text variant="label" color="onBand">
      {t('substitutes.intro')}
    </Text>
  );
  return (
    <Screen title={t('substitutes.title')} onBack={onBack} hero={hero}>
      {example.substitutes.length === 0 ? (
        <EmptyState
          icon="swap-horizontal-outline"
          tint="amber"
          title={t('substitutes.emptyTitle')}
          message={t('substitutes.emptyMessage')}>
          <Button icon="add" label={t('substitutes.add')} onPress={onEdit} />
        </EmptyState>
      ) : (
        <>
          <ListGroup>
            {example.substitutes.map(({substitute, count}) => (
              <ListRow
                key={substitute.id}
                icon={substituteIcon(substitute)}
                tint="amber"
                label={substituteTitle(substitute, t)}
                value={format.money(substitute.unitPrice)}
                note={t(count ? 'substitutes.buys' : 'substitutes.buysNone', {
                  amount: format.money(example.total),
                  number: format.number(count),
                })}
                onPress={() => onEdit(substitute)}
              />
            ))}
          </ListGroup>
          <AddCard label={t('substitutes.add')} onPress={onEdit} />
        </>
      )}
      {missingDefaults.length > 0 && (
        <Field label={t('substitutes.addBack')}>
          <Row wrap>
            {missingDefaults.map(substitute => (
              <Chip
                key={substitute.id}
                icon={substituteIcon(substitute)}
                label={substituteTitle(substitute, t)}
                onPress={() => onAddBack(substitute)}
              />
            ))}
          </Row>
        </Field>
      )}
    </Screen>
  );
}
