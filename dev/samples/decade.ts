import type {Language} from '../../src/i18n';
import type {Timestamp} from '../../src/rules/calendar';
import {groupByMonth} from '../../src/store/itemsByMonth';
import type {UserData} from '../../src/store/userData';
import {demoSample, sampleExpenses, sampleItem} from './demo';
import {SAMPLE_WISHES, type Outcome, type SampleWish} from './wishes';

const DECADE_HOURS = 3652 * 24;
const OUTCOMES: Outcome[] = [
  'blocked',
  'no',
  'blocked',
  'yes',
  'blocked',
  'neutral',
  'blocked',
  'no',
  'blocked',
  'bought',
  'blocked',
  'no',
  'open',
];

/** The demo's items, then more spread evenly over ten years. One in 13 was never decided. */
export function decadeSample(
  count: number,
  now: Timestamp,
  language: Language,
): UserData {
  const demo = demoSample(now, language);
  const wishes = Array.from({length: count}, (_, index): SampleWish => {
    const wish = SAMPLE_WISHES[index % SAMPLE_WISHES.length]!;
    const [id, en, zh, price, category, desire, source] = wish;
    const varied = (price * (40 + ((index * 37) % 120))) / 100;
    const hoursAgo = Math.round(
      ((index - SAMPLE_WISHES.length + 1) * DECADE_HOURS) / count,
    );
    return index < SAMPLE_WISHES.length
      ? wish
      : [
          `${id}-${index}`,
          `${en} ${index}`,
          `${zh} ${index}`,
          varied,
          category,
          desire,
          source,
          hoursAgo,
          OUTCOMES[index % OUTCOMES.length]!,
        ];
  });
  return {
    ...demo,
    items: groupByMonth(
      wishes.map(wish => sampleItem(wish, demo.profile, now, language)),
    ),
    expenses: sampleExpenses(
      Math.min(120, Math.ceil(count / 20)),
      now,
      language,
    ),
    sandboxes: count >= 3 ? demo.sandboxes : [],
  };
}
