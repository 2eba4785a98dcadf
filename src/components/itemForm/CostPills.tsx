import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {SubstituteCount} from '../../rules/cost/simulation';
import type {CostPreview} from '../../rules/itemPreview';
import {Pill, Row} from '../base';
import {substituteIcon} from '../settings/substituteIcon';

function SubstitutePill({substitute, count}: SubstituteCount) {
  const {t} = useTranslation();
  const format = useFormat();
  const preset = 'preset' in substitute;
  const name = format.substitute(substitute, count || 1);
  return (
    <Pill
      tint="amber"
      icon={substituteIcon(substitute)}
      label={
        count === 0
          ? t(preset ? 'itemForm.underOnePreset' : 'itemForm.underOneOwn', {
              name,
            })
          : t(preset ? 'itemForm.presetCount' : 'itemForm.ownCount', {
              name,
              amount: format.number(count),
            })
      }
    />
  );
}

export function CostPills({hours, instead, overBudget}: CostPreview) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Row wrap style={styles.pills}>
      {hours && (
        <Pill
          tint="indigo"
          icon="time-outline"
          label={t('itemForm.ofWork', {hours: format.hours(hours)})}
        />
      )}
      {instead && <SubstitutePill {...instead} />}
      {overBudget && <Pill tint="red" label={t('itemForm.overBudget')} />}
    </Row>
  );
}

const styles = StyleSheet.create({pills: {gap: 6}});
