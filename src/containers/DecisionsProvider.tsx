import {useMemo, type ReactNode} from 'react';
import {DecisionsContext, type Decisions} from '../hooks/useDecisions';
import {useAppDispatch} from '../hooks/useStore';
import {giveUp, undoGiveUp} from '../store/thunks/decisions';
import {deleteItem} from '../store/thunks/items';

export function DecisionsProvider({children}: {children: ReactNode}) {
  const dispatch = useAppDispatch();
  const decisions = useMemo<Decisions>(
    () => ({
      buy: async () => false,
      giveUp: items => dispatch(giveUp(items.map(({id}) => id))),
      undoGiveUp: item => dispatch(undoGiveUp([item.id])),
      remove: async item => !!dispatch(deleteItem(item)),
    }),
    [dispatch],
  );
  return <DecisionsContext value={decisions}>{children}</DecisionsContext>;
}
