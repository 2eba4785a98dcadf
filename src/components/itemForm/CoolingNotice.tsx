import {memo} from 'react';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {CoolingPreview} from '../../rules/itemPreview';
import {Notice} from '../base';

export const CoolingNotice = memo(function CoolingAhead({
  change,
  hours,
  until,
}: CoolingPreview) {
  const format = useFormat();
  return (
    <View aria-live="polite">
      <Notice
        icon="snow-outline"
        tint="blue"
        message={{
          i18nKey: `itemForm.cooling.${change}`,
          values: {hours, until: format.weekdayAndTime(until)},
        }}
      />
    </View>
  );
});
