import {useTranslation} from 'react-i18next';
import type {Category} from '../../rules/records';
import {layout} from '../../styles';
import {
  Bar,
  Button,
  Icon,
  Row,
  Stack,
  Text,
  TitledCard,
  Touchable,
  ValueRow,
} from '../base';
import type {CutsView, CutView} from './view';

function CutRow({cut, onPress}: {cut: CutView; onPress?(): void}) {
  const {t} = useTranslation();
  const {name, verdict, detail, isOver, parts} = cut;
  const content = (
    <Stack gap="xs">
      <ValueRow
        label={name}
        value={verdict}
        color={isOver ? 'over' : 'amber'}
      />
      <Bar parts={parts} whole={1} />
      <Row>
        <Text variant="caption" color="secondary" style={layout.fill}>
          {detail}
        </Text>
        {onPress && <Icon name="chevron-forward" size={16} color="secondary" />}
      </Row>
    </Stack>
  );
  return onPress ? (
    <Touchable
      label={`${name}, ${verdict}, ${detail}`}
      accessibilityHint={t('report.cuts.opensBudget')}
      onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

interface CutsCardProps {
  cuts: CutsView;
  /** Today's categories. A past month can name one that has since been deleted. */
  categories: readonly Category[];
  onOpenBudget(categoryId?: string): void;
}

export function CutsCard({
  cuts: {rows, note},
  categories,
  onOpenBudget,
}: CutsCardProps) {
  const {t} = useTranslation();
  return (
    <TitledCard icon="cut-outline" tint="red" title={t('report.cuts.title')}>
      {rows.map(cut => (
        <CutRow
          key={cut.categoryId}
          cut={cut}
          onPress={
            categories.some(({id}) => id === cut.categoryId)
              ? () => onOpenBudget(cut.categoryId)
              : undefined
          }
        />
      ))}
      {note ? (
        <>
          <Text variant="label" color="secondary">
            {note}
          </Text>
          <Button
            small
            variant="soft"
            label={t('report.cuts.openBudgets')}
            onPress={onOpenBudget}
          />
        </>
      ) : null}
    </TitledCard>
  );
}
