import {useCallback, useEffect, useState} from 'react';
import type {StoreProduct} from '../rules/products';
import {loadProducts} from '../store/thunks/billing';
import {useServices} from './useServices';
import {useAppDispatch} from './useStore';

export type StoreStatus = 'loading' | 'unavailable' | 'ready';

/** The store's products. They are never cached, so that no stale price is shown. */
export function useStoreProducts() {
  const dispatch = useAppDispatch();
  const {lifecycle} = useServices();
  const [status, setStatus] = useState<StoreStatus>('loading');
  const [products, setProducts] = useState<StoreProduct[]>([]);

  /** Says whether the store answered. */
  const load = useCallback(async () => {
    setStatus('loading');
    try {
      setProducts(await dispatch(loadProducts()));
      setStatus('ready');
      return true;
    } catch {
      setStatus('unavailable');
      return false;
    }
  }, [dispatch]);

  useEffect(() => {
    load();
  }, [load]);
  // The user may have left the app to turn their connection on.
  useEffect(
    () => (status === 'unavailable' ? lifecycle.onResume(load) : undefined),
    [status, lifecycle, load],
  );

  return {status, products, load};
}
