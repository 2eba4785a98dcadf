import {useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {decimal, money, type Money} from '../rules/money';

const DURATION_MS = 600;

/** Climbs to a higher total, and drops to a lower one at once. A rise waits until it is `inView`. */
export function useCountUp(total: Money, inView: boolean): Money {
  const still = useReducedMotion();
  const [shown, setShown] = useState(total);
  const reached = useRef(total);

  useEffect(() => {
    const from = reached.current;
    const rise = decimal(total).minus(from);
    function show(amount: Money) {
      reached.current = amount;
      setShown(amount);
    }
    if (still || rise.lte(0)) {
      show(total);
      return;
    }
    if (!inView) {
      return;
    }
    let start: number | undefined;
    let frame = requestAnimationFrame(function step(time) {
      start ??= time;
      const left = Math.max(0, 1 - (time - start) / DURATION_MS);
      show(money(rise.times(1 - left ** 3).plus(from)));
      if (left > 0) {
        frame = requestAnimationFrame(step);
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [total, inView, still]);

  return shown;
}
