import {useTranslation} from 'react-i18next';
import {Button, Notice, Screen, TextField} from '../components/base';
import {CategoryField} from '../components/itemForm/CategoryField';
import {CoolingNotice} from '../components/itemForm/CoolingNotice';
import {DesireField} from '../components/itemForm/DesireField';
import {LockedPriceCard, PriceCard} from '../components/itemForm/PriceCard';
import {SourceField} from '../components/itemForm/SourceField';
import {PhotoField} from '../components/photo/PhotoField';
import {PickProblemNotice} from '../components/photo/PickProblemNotice';
import {ScanCard} from '../components/photo/ScanCard';
import {useFormat} from '../hooks/useFormat';
import type {ItemForm} from '../hooks/useItemForm';
import type {PickProblem} from '../hooks/usePhotoPicker';
import type {PriceScan} from '../hooks/usePriceScan';
import type {CoolingPreview, CostPreview} from '../rules/itemPreview';
import type {Money} from '../rules/money';
import type {Category} from '../rules/records';
import {useDisplay} from '../styles';

interface ItemFormScreenProps {
  editing: boolean;
  form: ItemForm;
  categories: readonly Category[];
  cost?: CostPreview;
  cooling?: CoolingPreview;
  photoUri?: string;
  photoProblem?: PickProblem;
  priceScan: PriceScan;
  onPickPhoto(): void;
  onNewCategory(): void;
  onOpenSettings(): void;
  onClose(): void;
}

export function ItemFormScreen({
  editing,
  form,
  categories,
  cost,
  cooling,
  photoUri,
  photoProblem,
  priceScan,
  onPickPhoto,
  onNewCategory,
  onOpenSettings,
  onClose,
}: ItemFormScreenProps) {
  const {t} = useTranslation();
  const format = useFormat();
  // With large text, a notice pinned above the keyboard would leave no room for the fields.
  const pinned = !useDisplay().largeText;
  const {values, decided, change} = form;
  const {desire, source} = decided ?? values;
  const coolingNotice = cooling && <CoolingNotice {...cooling} />;

  function fillPrice(price: Money, keptUri?: string) {
    change({
      price: format.typed(price),
      pickedUri: keptUri ?? values.pickedUri,
    });
    priceScan.close();
  }

  return (
    <Screen
      title={t(editing ? 'itemForm.editTitle' : 'common.addItem')}
      onClose={onClose}
      actions={
        <Button variant="band" label={t('common.save')} onPress={form.submit} />
      }
      footer={pinned && coolingNotice}>
      {decided ? (
        <>
          <LockedPriceCard price={decided.price} />
          <Notice
            icon="lock-closed-outline"
            tint="grey"
            message={t('itemForm.locked')}
          />
        </>
      ) : (
        <>
          <PriceCard
            field={form.field('price')}
            autoFocus={!editing}
            cost={cost}
            onNext={() => form.focus('name')}
            onReadPhoto={priceScan.start}
          />
          {priceScan.problem && (
            <PickProblemNotice
              problem={priceScan.problem}
              deniedMessage={t('photo.priceDenied')}
              onOpenSettings={onOpenSettings}
            />
          )}
          {priceScan.scan && (
            <ScanCard
              key={priceScan.scan.uri}
              scan={priceScan.scan}
              itemHasPhoto={!!photoUri}
              onChoose={fillPrice}
              onAnother={priceScan.start}
              onClose={priceScan.close}
            />
          )}
        </>
      )}
      <TextField
        {...form.field('name')}
        label={t('itemForm.name')}
        placeholder={t('itemForm.namePlaceholder')}
        enterKeyHint="done"
      />
      <CategoryField
        categories={categories}
        value={values.categoryId}
        onChange={change}
        onNew={onNewCategory}
      />
      <DesireField value={desire} locked={!!decided} onChange={change} />
      <SourceField value={source} locked={!!decided} onChange={change} />
      <TextField
        {...form.field('note')}
        optional
        multiline
        label={t('itemForm.note')}
        placeholder={t('itemForm.notePlaceholder')}
      />
      <PhotoField
        uri={photoUri}
        problem={photoProblem}
        onPick={onPickPhoto}
        onChange={change}
        onOpenSettings={onOpenSettings}
      />
      {!pinned && coolingNotice}
    </Screen>
  );
}
