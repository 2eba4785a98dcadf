import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useConfirmDiscard} from './useOverlays';

/** Asks before a changed form is left. Call what it gives before leaving after a save. */
export function useLeaveGuard(changed: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const released = useRef(false);
  usePreventRemove(changed, async ({data}) => {
    if (released.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return useCallback(() => {
    released.current = true;
  }, []);
}
