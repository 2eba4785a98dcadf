import {useCallback, useState} from 'react';
import {CURRENCIES} from '../rules/currencies';
import {decimal, type Money} from '../rules/money';
import {findPrices} from '../rules/photo/findPrices';
import {useFormat} from './useFormat';
import {usePhotoPicker} from './usePhotoPicker';
import {useServices} from './useServices';

const MOST_OFFERED = 8;

export type Scan = {uri: string} & (
  {stage: 'reading' | 'unreadable'} | {stage: 'read'; prices: Money[]}
);

/** Picks a photo and looks for prices in it. */
export function usePriceScan() {
  const {textReader} = useServices();
  const {places} = CURRENCIES[useFormat().currency];
  const [scan, setScan] = useState<Scan>();

  const read = useCallback(
    async (uri: string) => {
      const reading: Scan = {uri, stage: 'reading'};
      setScan(reading);
      const result = await textReader.read(uri).then<Scan, Scan>(
        lines => ({
          uri,
          stage: 'read',
          prices: findPrices(lines)
            .map(({amount}) => amount)
            .filter(amount => decimal(amount).decimalPlaces() <= places)
            .slice(0, MOST_OFFERED),
        }),
        () => ({uri, stage: 'unreadable'}),
      );
      // An answer for a photo since closed or replaced is dropped.
      setScan(current => (current === reading ? result : current));
    },
    [textReader, places],
  );

  const {pick, problem} = usePhotoPicker(read);
  return {scan, problem, start: pick, close: () => setScan(undefined)};
}

export type PriceScan = ReturnType<typeof usePriceScan>;
