import {widthInEms} from './textWidth';

/** About 24 Latin letters, or 15 Chinese characters. */
const WIDEST_EMS = 16;
const BROKEN_WORD = /[\s,]+\S{0,8}$/u;

/** A name cut to fit inside a sentence, so that the rest of the sentence stays in view. */
export function shortName(name: string): string {
  let room = WIDEST_EMS;
  const kept = [...name]
    .filter(letter => (room -= widthInEms(letter)) >= 0)
    .join('');
  return kept === name ? name : `${kept.replace(BROKEN_WORD, '')}…`;
}
