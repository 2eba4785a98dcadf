import {startOfMinute} from 'date-fns/startOfMinute';
import {useCallback, useMemo, useState} from 'react';
import {useClock} from '../hooks/useClock';
import {useItemForm} from '../hooks/useItemForm';
import {useLeaveGuard} from '../hooks/useLeaveGuard';
import {usePhotoPicker} from '../hooks/usePhotoPicker';
import {usePriceScan} from '../hooks/usePriceScan';
import {useSaveItem} from '../hooks/useSaveItem';
import {useServices} from '../hooks/useServices';
import {useAppSelector} from '../hooks/useStore';
import type {StackProps} from '../navigation/routes';
import {previewCooling, previewCost} from '../rules/itemPreview';
import {ItemFormScreen} from '../screens/ItemFormScreen';
import {selectCategories, selectFinances} from '../store/selectors/finances';
import {selectItem} from '../store/selectors/items';
import {CategoryEditor} from './CategoryEditor';

export function ItemFormContainer({navigation, route}: StackProps<'ItemForm'>) {
  const {files, links} = useServices();
  const itemId = route.params?.itemId;
  const item = useAppSelector(state =>
    itemId ? selectItem(state, itemId) : undefined,
  );
  const finances = useAppSelector(selectFinances);
  const categories = useAppSelector(selectCategories);
  const minute = useClock(now => startOfMinute(now).getTime());
  const [addingCategory, setAddingCategory] = useState(false);

  const save = useSaveItem(item?.id);
  const form = useItemForm(item, async entry => {
    const savedId = await save(entry);
    if (savedId) {
      allowLeaving();
      if (item) {
        navigation.goBack();
      } else {
        navigation.replace('ItemDetail', {itemId: savedId});
      }
    }
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  const {price, change} = form;
  const {categoryId, desire, photoPath, pickedUri} = form.values;
  const cost = useMemo(
    () => price && previewCost({price, categoryId}, finances),
    [price, categoryId, finances],
  );
  const {largeThreshold} = finances.profile;
  const priceScan = usePriceScan();
  const photoPicker = usePhotoPicker(
    useCallback(uri => change({pickedUri: uri}), [change]),
  );

  return (
    <>
      <ItemFormScreen
        editing={!!item}
        form={form}
        categories={categories}
        cost={cost}
        cooling={
          price && previewCooling({price, desire}, item, largeThreshold, minute)
        }
        photoUri={pickedUri ?? (photoPath && files.uri('photos', photoPath))}
        photoProblem={photoPicker.problem}
        priceScan={priceScan}
        onPickPhoto={photoPicker.pick}
        onNewCategory={useCallback(() => setAddingCategory(true), [])}
        onOpenSettings={links.openSystemSettings}
        onClose={navigation.goBack}
      />
      {addingCategory && (
        <CategoryEditor
          onSaved={id => change({categoryId: id})}
          onClose={() => setAddingCategory(false)}
        />
      )}
    </>
  );
}
