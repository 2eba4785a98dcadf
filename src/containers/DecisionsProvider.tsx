import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DecisionsContext, type Decisions} from '../hooks/useDecisions';
import {useFormat} from '../hooks/useFormat';
import {useConfirm, useToast} from '../hooks/useOverlays';
import {useServices} from '../hooks/useServices';
import {useAppDispatch} from '../hooks/useStore';
import {isWaiting} from '../rules/cooling';
import {filingMonth} from '../rules/items';
import {isOpen} from '../rules/records';
import {giveUp, undoGiveUp} from '../store/thunks/decisions';
import {deleteItem} from '../store/thunks/items';
import {shortName} from '../utils/shortName';
import {BlockSummary, BuyQuestions} from './DecisionSheets';

export function DecisionsProvider({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const {clock} = useServices();
  const [sheet, setSheet] = useState<ReactNode>();

  const decisions = useMemo<Decisions>(() => {
    const closeSheet = () => setSheet(undefined);

    function undoBlocks(ids: string[]) {
      closeSheet();
      toast({
        message: t(
          dispatch(undoGiveUp(ids))
            ? 'decisions.undone'
            : 'decisions.tooLateToUndo',
        ),
      });
    }

    return {
      async buy(item, onBought) {
        const allowed =
          !isWaiting(item, clock.now()) ||
          (await confirm({
            title: t('decisions.anyway.title'),
            message: t('decisions.anyway.message', {
              until: format.weekdayAndTime(item.coolingUntil ?? 0),
            }),
            confirmLabel: t('decisions.buyAnyway'),
            cancelLabel: t('decisions.anyway.cancel'),
          }));
        if (allowed) {
          setSheet(
            <BuyQuestions
              item={item}
              onBought={onBought}
              onClose={closeSheet}
            />,
          );
        }
      },
      giveUp(items) {
        const ids = dispatch(giveUp(items.map(({id}) => id))).map(({id}) => id);
        if (ids.length > 0) {
          setSheet(
            <BlockSummary
              ids={ids}
              onUndo={() => undoBlocks(ids)}
              onClose={closeSheet}
            />,
          );
        }
      },
      undoGiveUp: item => undoBlocks([item.id]),
      async remove(item, onRemoved) {
        const confirmed =
          isOpen(item) ||
          (await confirm({
            title: t('decisions.delete.title', {name: item.name}),
            message: t(`decisions.delete.${item.status}`, {
              month: format.month(filingMonth(item)),
              price: format.money(item.price),
            }),
            confirmLabel: t('common.delete'),
            destructive: true,
          }));
        if (confirmed) {
          onRemoved?.();
          toast({
            message: t('decisions.delete.done', {name: shortName(item.name)}),
            action: {
              label: t('common.undo'),
              onPress: dispatch(deleteItem(item)),
            },
          });
        }
      },
    };
  }, [clock, confirm, dispatch, format, t, toast]);

  return (
    <DecisionsContext value={decisions}>
      {children}
      {sheet}
    </DecisionsContext>
  );
}
