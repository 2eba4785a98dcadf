import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../../hooks/useFormat';
import type {CartLine} from '../../../rules/records';
import {lineTotal, subtotalOf} from '../../../rules/scenarios/cart';
import {upsert, without} from '../../../store/lists';
import {layout, space, useDisplay} from '../../../styles';
import {
  EmptyState,
  FieldError,
  Hero,
  LongList,
  MoneyField,
  Row,
  SectionHeader,
  Stack,
  TouchableCard,
  ValueRow,
} from '../../base';
import {FoldedFields, RunNameField} from '../form/FieldGroups';
import {FormIntro, FormPage} from '../form/FormPage';
import {useScenarioForm, type ScenarioFormProps} from '../form/useScenarioForm';
import {SCENARIO_LOOKS} from '../scenarioLooks';
import {AddLines} from './AddLines';
import {cartSchema, cartValues} from './cartFields';
import {CartLineRow} from './CartLineRow';
import {CartLineSheet} from './CartLineSheet';

const TERM_PAIRS = [
  ['every', 'off'],
  ['coupon', 'couponFrom'],
  ['shipping', 'freeShippingFrom'],
] as const;

const TERM_WIDTH = 124;

export function CartForm({
  run,
  wishes,
  categories,
  onSubmit,
  onClose,
}: ScenarioFormProps<'cart'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const form = useScenarioForm(cartSchema, cartValues(run, format), onSubmit);
  const {textScale} = useDisplay();
  const [editing, setEditing] = useState<CartLine>();
  const {lines} = form.values;
  const subtotal = useMemo(() => subtotalOf(lines), [lines]);
  const linesError = form.errorAt('lines');

  const renderLine = useCallback(
    ({item: line}: {item: CartLine}) => (
      <View style={[layout.column, styles.line]}>
        <TouchableCard
          label={`${line.name}, ${format.money(lineTotal(line))}`}
          accessibilityHint={t('scenarios.cart.editLine')}
          onPress={() => setEditing(line)}>
          <CartLineRow line={line} />
        </TouchableCard>
      </View>
    ),
    [format, t],
  );

  const header = (
    <>
      <Hero>
        <FormIntro type="cart" />
      </Hero>
      <Stack gap="md" style={[layout.column, styles.header]}>
        <SectionHeader
          title={t('scenarios.cart.inCart')}
          count={lines.length || undefined}
        />
        <AddLines
          lines={lines}
          wishes={wishes}
          categories={categories}
          onAdd={added => form.set('lines', [...lines, ...added])}
        />
        {lines.length === 0 && (
          <EmptyState
            {...SCENARIO_LOOKS.cart}
            title={t('scenarios.cart.emptyTitle')}
            message={t('scenarios.cart.emptyMessage')}
          />
        )}
      </Stack>
    </>
  );

  const terms = (
    <Stack gap="md" style={[layout.column, styles.terms]}>
      <FoldedFields
        label={t('scenarios.cart.more')}
        form={form}
        names={TERM_PAIRS.flat()}>
        {TERM_PAIRS.map(pair => (
          <Row key={pair[0]} wrap gap="md" align="flex-start">
            {pair.map(name => (
              <View
                key={name}
                style={[layout.fill, {minWidth: TERM_WIDTH * textScale}]}>
                <MoneyField
                  label={t(`scenarios.cart.fields.${name}`)}
                  {...form.field(name)}
                />
              </View>
            ))}
          </Row>
        ))}
      </FoldedFields>
      <RunNameField form={form} />
    </Stack>
  );

  return (
    <FormPage
      list
      type="cart"
      onSubmit={form.submit}
      onClose={onClose}
      tally={
        linesError ? (
          <FieldError message={linesError} />
        ) : (
          <ValueRow
            label={t('scenarios.cart.subtotal')}
            value={format.money(subtotal)}
          />
        )
      }>
      <LongList
        testID="cart-list"
        data={lines}
        keyExtractor={line => line.id}
        ListHeaderComponent={header}
        ListFooterComponent={terms}
        renderItem={renderLine}
      />
      {editing && (
        <CartLineSheet
          line={editing}
          categories={categories}
          onSave={line =>
            form.set('lines', upsert(lines, {...line, id: editing.id}))
          }
          onRemove={() => {
            form.set('lines', without(lines, editing.id));
            setEditing(undefined);
          }}
          onClose={() => setEditing(undefined)}
        />
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: space.lg, paddingBottom: space.md},
  line: {paddingBottom: space.sm},
  terms: {paddingTop: space.xs, paddingBottom: space.lg},
});
