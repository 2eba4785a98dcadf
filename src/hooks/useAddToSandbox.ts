import type {OpenItem} from '../rules/records';

export function useAddToSandbox(): (item: OpenItem) => void {
  return () => {};
}
