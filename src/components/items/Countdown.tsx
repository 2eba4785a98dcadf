import {useTranslation} from 'react-i18next';
import {useClock} from '../../hooks/useClock';
import {hasCooledOff, timeLeft} from '../../rules/cooling';
import type {OpenItem} from '../../rules/records';
import {Pill} from '../base';

/** The time an item still has to wait, or that it is ready. Only this follows the clock. */
export function Countdown({item, named}: {item: OpenItem; named?: boolean}) {
  const {t} = useTranslation();
  const left = useClock(now => {
    if (item.coolingUntil === undefined || hasCooledOff(item, now)) {
      return undefined;
    }
    const {unit, count} = timeLeft(item.coolingUntil, now);
    return t(`common.timeLeft.${unit}`, {amount: count});
  });
  if (left) {
    return (
      <Pill
        tint="blue"
        icon="snow-outline"
        label={named ? `${t(`common.status.${item.status}`)} · ${left}` : left}
      />
    );
  }
  if (item.coolingUntil !== undefined) {
    return <Pill tint="amber" label={t('common.ready')} />;
  }
  return named ? (
    <Pill tint="indigo" label={t('common.status.considering')} />
  ) : null;
}
