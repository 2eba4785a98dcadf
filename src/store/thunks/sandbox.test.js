import fc from 'fast-check';
import {startStore} from '../../../test/support/store';
import {isOpen, sandboxSetSchema} from '../../rules/records';
import {dataReplaced} from '../events';
import {selectItem} from '../selectors/items';
import {
  selectIsPicking,
  selectPickedItems,
  selectShownSet,
} from '../selectors/sandbox';
import {choiceChanged} from '../slices/sandboxes';
import {picksChanged} from '../slices/sandboxPicks';
import {giveUp, undoGiveUp} from './decisions';
import {deleteItem} from './items';
import {comparePicks, deleteComparison, pickItem, unpickItem} from './sandbox';

async function start() {
  const {state, dispatch} = await startStore({sample: 'demo'});
  const item = id => selectItem(state(), id);
  return {
    state,
    dispatch,
    item,
    pick: (...ids) => ids.map(id => dispatch(pickItem(item(id)))),
    remove: id => dispatch(deleteItem(item(id))),
    picked: () => selectPickedItems(state()).map(({id}) => id),
  };
}

test('a fourth pick is refused, and a repeated one counts once', async () => {
  const {pick, picked} = await start();
  expect(
    pick('shoes', 'shoes', 'kettle', 'camera', 'headphones', 'camera'),
  ).toEqual([1, 1, 2, 3, undefined, 3]);
  expect(picked()).toEqual(['shoes', 'kettle', 'camera']);
});

test('a pick leaves with its item and returns with Undo, unless its place was taken', async () => {
  const {pick, picked, remove, dispatch} = await start();
  pick('shoes', 'kettle', 'camera');
  const undo = remove('kettle');
  expect(picked()).toEqual(['shoes', 'camera']);
  undo();
  expect(picked()).toEqual(['shoes', 'kettle', 'camera']);

  dispatch(giveUp(['shoes']));
  pick('headphones');
  dispatch(undoGiveUp(['shoes']));
  expect(picked()).toEqual(['kettle', 'camera', 'headphones']);
});

test('restored data starts with nothing picked', async () => {
  const {pick, state, dispatch} = await start();
  pick('shoes');
  dispatch(dataReplaced({items: state().items}));
  expect(selectIsPicking(state())).toBe(false);
});

test('picking the same items again reopens their comparison with its choice', async () => {
  const {pick, state, dispatch} = await start();
  pick('shoes', 'camera', 'headphones');
  dispatch(comparePicks());
  expect(state().sandboxes).toMatchObject([{id: 'treats', chosenId: 'shoes'}]);
});

test('swapping out the chosen item keeps the comparison and clears the choice', async () => {
  const {pick, item, state, dispatch} = await start();
  dispatch(
    picksChanged({itemIds: state().sandboxes[0].itemIds, replaces: 'treats'}),
  );
  dispatch(unpickItem(item('shoes')));
  pick('kettle');
  dispatch(comparePicks());
  expect(state().sandboxes).toMatchObject([
    {
      id: 'treats',
      itemIds: ['headphones', 'camera', 'kettle'],
      chosenId: undefined,
    },
  ]);
});

test('deleting items shrinks a comparison and then removes it, and Undo reverses each step', async () => {
  const {remove, state} = await start();
  const before = state().sandboxes;
  const undoShoes = remove('shoes');
  expect(state().sandboxes).toMatchObject([
    {itemIds: ['headphones', 'camera'], chosenId: undefined},
  ]);
  const undoCamera = remove('camera');
  expect(state().sandboxes).toEqual([]);
  undoCamera();
  undoShoes();
  expect(state().sandboxes).toEqual(before);
});

test('no sequence of steps leaves an invalid comparison or more than three picks', async () => {
  const {state, dispatch, item, pick, picked, remove} = await start();
  const {items, sandboxes} = state();
  let undoLast;
  const withShown = act =>
    selectShownSet(state()) && act(selectShownSet(state()));
  const steps = {
    pick: id => item(id) && isOpen(item(id)) && pick(id),
    compare: () => dispatch(comparePicks()),
    choose: chosenId =>
      withShown(({id}) => dispatch(choiceChanged({id, chosenId}))),
    giveUp: id => dispatch(giveUp([id])),
    undoGiveUp: id => dispatch(undoGiveUp([id])),
    deleteItem: id => item(id) && (undoLast = remove(id)),
    deleteComparison: () =>
      withShown(set => (undoLast = dispatch(deleteComparison(set)))),
    undoDelete() {
      undoLast?.();
      undoLast = undefined;
    },
  };
  const step = fc.tuple(
    fc.constantFrom('pick', 'pick', ...Object.keys(steps)),
    fc.constantFrom('shoes', 'kettle', 'camera', 'headphones'),
  );
  fc.assert(
    fc.property(fc.array(step, {minLength: 10, maxLength: 20}), sequence => {
      dispatch(dataReplaced({items, sandboxes}));
      undoLast = undefined;
      for (const [name, id] of sequence) {
        steps[name](id);
        expect(picked().length).toBeLessThanOrEqual(3);
        for (const set of state().sandboxes) {
          expect(sandboxSetSchema.safeParse(set).success).toBe(true);
          expect(set.itemIds.every(item)).toBe(true);
          expect([undefined, ...set.itemIds]).toContain(set.chosenId);
        }
      }
    }),
  );
});
