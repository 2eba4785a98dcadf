import type {Source} from '../../../rules/records';
import {
  partOfDay,
  type Ranking,
  type Triggers,
} from '../../../rules/report/triggers';
import type {ChartView, Column, TriggersView, Wording} from './types';

/** Far enough from both edges for a centred "9:00 PM". */
const LABELLED_HOURS = [3, 9, 15, 21];

// A fixed day, on which no zone skipped an hour for daylight saving.
const hourName = (hour: number, {format}: Wording) =>
  format.time(new Date(2023, 0, 1, hour).getTime());

function chartOf<Key>(
  title: string,
  ranking: Ranking<Key>,
  nameOf: (key: Key) => string,
  {t}: Wording,
): ChartView {
  const groups = ranking.map(({key, items}) => ({title: nameOf(key), items}));
  return {
    title,
    groups,
    answer: nameOf(ranking[0].key),
    description: groups
      .map(
        group =>
          `${group.title}, ${t('report.wishes', {count: group.items.length})}`,
      )
      .join('; '),
  };
}

function columnOf(
  ranking: Ranking<number>,
  key: number,
  label?: string,
): Column {
  const value = ranking.find(tally => tally.key === key)?.items.length ?? 0;
  return {
    value,
    figure: String(value),
    label,
    stressed: key === ranking[0].key,
  };
}

function findingOf(
  {sources, weekdays, hours, coincide}: Triggers,
  wishCount: number,
  wording: Wording,
): string {
  const {t, format} = wording;
  const tops = {
    source: t(`report.triggers.from.${sources[0].key}`),
    weekday: format.weekday(weekdays[0].key),
    hour: hourName(hours[0].key, wording),
  };
  if (wishCount === 1) {
    return t('report.triggers.single', tops);
  }
  return coincide
    ? t('report.triggers.together', {
        ...tops,
        when: t(`report.triggers.when.${partOfDay(hours[0].key)}`, tops),
      })
    : t('report.triggers.apart', tops);
}

export function describeTriggers(
  triggers: Triggers,
  wishCount: number,
  wording: Wording,
): TriggersView {
  const {t, format} = wording;
  const {sources, weekdays, hours} = triggers;
  const sourceName = (source: Source) => t(`common.sources.${source}`);
  return {
    finding: findingOf(triggers, wishCount, wording),
    sources: {
      ...chartOf(t('report.triggers.sources'), sources, sourceName, wording),
      rows: sources.map(({key, items}) => ({
        label: sourceName(key),
        count: format.number(items.length),
        parts: [
          {value: items.length / sources[0].items.length, color: 'accent'},
        ],
      })),
    },
    weekdays: {
      ...chartOf(
        t('report.triggers.weekdays'),
        weekdays,
        format.weekday,
        wording,
      ),
      hue: 'accent',
      columns: Array.from({length: 7}, (_, index) => {
        const weekday = (format.firstWeekday + index) % 7;
        return columnOf(weekdays, weekday, format.weekday(weekday, 'short'));
      }),
    },
    hours: {
      ...chartOf(
        t('report.triggers.hours'),
        hours,
        hour => hourName(hour, wording),
        wording,
      ),
      hue: 'accent',
      columns: Array.from({length: 24}, (_, hour) =>
        columnOf(
          hours,
          hour,
          LABELLED_HOURS.includes(hour) ? hourName(hour, wording) : undefined,
        ),
      ),
    },
  };
}
