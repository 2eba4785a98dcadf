import {createContext, useContext} from 'react';
import type {Format} from '../utils/format';

export const FormatContext = createContext<Format | undefined>(undefined);

export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) {
    throw new Error('useFormat needs <Presentation> above it.');
  }
  return format;
}
