import fc from 'fast-check';
import {createDevice} from '../../dev/standIns';
import {createItem} from '../../src/rules/items';
import {isOpen} from '../../src/rules/records';
import {categoryDeleted} from '../../src/store/events';
import {groupByMonth} from '../../src/store/itemsByMonth';
import {
  loadStoredData,
  replaceStoredData,
} from '../../src/store/persist/engine';
import {settingsChanged} from '../../src/store/slices/settings';
import * as decisions from '../../src/store/thunks/decisions';
import {addItem, changeItem, deleteItem} from '../../src/store/thunks/items';
import {freshData, freshUserData} from '../../src/store/userData';
import {dataOf, draft, itemsOf, rowsOf, storedOn} from '../support/data';
import {NOW} from '../support/now';
import {settle, startStore} from '../support/store';

const {buy, giveUp} = decisions;
const CHOICES = {
  regretOn: '2027-06-01',
  addToSpent: true,
  takeOffBalance: true,
};

const bytesIn = rows => Buffer.byteLength(Object.values(rows).join(''));
const largestIn = rows =>
  Math.max(...Object.values(rows).map(row => Buffer.byteLength(row)));
const openItems = app => itemsOf(app.state()).filter(isOpen);

async function startSaved(options) {
  const app = await startStore(options);
  await app.saveNow();
  return {...app, setMany: jest.spyOn(app.device.storage, 'setMany')};
}

const oneMonthOf = (length, changes) => ({
  items: groupByMonth(
    Array.from({length}, (_, index) =>
      createItem(draft(changes), `i${index}`, '1000.00', Date.UTC(2026, 5, 9)),
    ),
  ),
});

describe('rows', () => {
  test('a launch that changes nothing writes nothing', async () => {
    const {device, setMany, close} = await startSaved({sample: '500'});
    close();
    await (await startStore({now: NOW}, device)).saveNow();
    expect(setMany).not.toHaveBeenCalled();
  });

  test.each([
    ['over ten years', {sample: '5000'}],
    ['in one month', {data: oneMonthOf(5000)}],
  ])(
    'Give up among 5,000 items %s writes one small batch',
    async (_, options) => {
      const app = await startSaved(options);
      for (const {id} of openItems(app)
        .filter((__, index) => index % 70 === 0)
        .slice(0, 6)) {
        app.setMany.mockClear();
        app.dispatch(giveUp([id]));
        await app.saveNow();
        expect(app.setMany).toHaveBeenCalledTimes(1);
        expect(bytesIn(app.setMany.mock.calls[0][0])).toBeLessThan(36_000);
      }
    },
  );

  test('no row nears 2 MB with 5,000 of the longest items in one month', async () => {
    const {storage} = createDevice();
    const data = oneMonthOf(5000, {
      name: '名'.repeat(120),
      note: '注'.repeat(1000),
    });
    await replaceStoredData(storage, {...freshData, ...data});
    expect(largestIn(await rowsOf({storage}))).toBeLessThan(200_000);
    expect(itemsOf(await storedOn({storage}))).toHaveLength(5000);
  });

  test('no row nears 2 MB with thousands of scenario runs', async () => {
    const {device, state, close} = await startStore({sample: 'extreme'});
    close();
    const scenarioRuns = Array(800).fill(state().scenarioRuns).flat();
    await replaceStoredData(device.storage, {...freshData, scenarioRuns});
    const rows = await rowsOf(device);
    expect(bytesIn(rows)).toBeGreaterThan(2_500_000);
    expect(largestIn(rows)).toBeLessThan(200_000);
    expect((await storedOn(device)).scenarioRuns).toHaveLength(4000);
  });

  test('any run of edits to a list of many pages loads in the same order', async () => {
    const edits = fc.array(
      fc.record({
        at: fc.nat(90),
        cut: fc.nat(30),
        add: fc.nat(30),
        length: fc.nat(1000),
      }),
      {minLength: 3, maxLength: 10},
    );
    await fc.assert(
      fc.asyncProperty(edits, async steps => {
        const {storage} = createDevice();
        const {save} = await loadStoredData(storage);
        const list = itemsOf(oneMonthOf(90, {note: 'x'.repeat(900)}));
        for (const {at, cut, add, length} of steps) {
          list.splice(
            at,
            cut,
            ...itemsOf(oneMonthOf(add, {note: 'y'.repeat(length)})),
          );
          await save({...freshData, items: groupByMonth(list)});
          expect(JSON.stringify(itemsOf(await storedOn({storage})))).toBe(
            JSON.stringify(list),
          );
        }
      }),
      {numRuns: 40},
    );
  });
});

describe('timing', () => {
  afterEach(() => jest.useRealTimers());

  const microtasks = async () => {
    for (let turn = 0; turn < 50; turn++) {
      await null;
    }
  };

  test.each([
    ['Give up', app => app.dispatch(giveUp([openItems(app)[0].id]))],
    ['Buy', app => app.dispatch(buy(openItems(app)[0].id, CHOICES))],
    [
      'going to the background',
      app => {
        app.dispatch(settingsChanged({appearance: 'dark'}));
        app.device.lifecycle.background();
      },
    ],
  ])('%s saves in one batch without waiting for a timer', async (_, act) => {
    const app = await startSaved({sample: 'demo'});
    jest.useFakeTimers();
    act(app);
    await microtasks();
    expect(app.setMany).toHaveBeenCalledTimes(1);
    expect(await storedOn(app.device)).toEqual(dataOf(app));
  });

  test('a change made during a slow write follows it', async () => {
    const app = await startStore({sample: 'demo'});
    await app.saveNow();
    const {setMany} = app.device.storage;
    const waiting = [];
    app.device.storage.setMany = rows =>
      new Promise(resolve => waiting.push(() => resolve(setMany(rows))));

    for (const {id} of openItems(app).slice(0, 3)) {
      app.dispatch(giveUp([id]));
      await settle();
    }
    expect(waiting).toHaveLength(1);
    app.device.storage.setMany = setMany;
    waiting[0]();
    await settle();
    expect(await storedOn(app.device)).toEqual(dataOf(app));
  });
});

describe('faults', () => {
  test('a failed save is shown, keeps the old state, and is tried again', async () => {
    const app = await startSaved({sample: 'demo'});
    const before = await rowsOf(app.device);
    app.device.storage.full.set(true);
    app.dispatch(buy(openItems(app)[0].id, CHOICES));

    await expect(app.saveNow()).rejects.toThrow('full');
    expect(app.state().session.saveFailed).toBe(true);
    expect(await rowsOf(app.device)).toEqual(before);

    app.device.storage.full.set(false);
    app.device.clock.advance(0);
    await settle();
    expect(app.state().session.saveFailed).toBe(false);
    expect(await storedOn(app.device)).toEqual(dataOf(app));
  });

  test('a stop before old rows are removed leaves the new state and no old text', async () => {
    const {device, close} = await startSaved({data: oneMonthOf(200)});
    close();
    device.storage.removeMany = () => new Promise(() => {});
    replaceStoredData(device.storage, freshData);
    await settle();
    expect(await storedOn(device)).toEqual(freshUserData);
    expect(JSON.stringify(await rowsOf(device))).not.toContain('Kettle');
  });

  test('a record that would not load is never written', async () => {
    const app = await startSaved({sample: 'demo'});
    app.dispatch(addItem(draft({price: 'NaN'})));
    await expect(app.saveNow()).rejects.toThrow('price');
    expect(app.setMany).not.toHaveBeenCalled();
  });
});

test('whatever the user does is saved, and loads again', async () => {
  const actions = {
    add: (_, text) => addItem(draft({name: `a${text}`, price: '9999999.99'})),
    edit: ({id}, note) => changeItem(id, {note, price: '9999999.99'}),
    remove: item => deleteItem(item),
    giveUp: ({id}) => giveUp([id]),
    undo: ({id}) => decisions.undoGiveUp([id]),
    buy: ({id}) => buy(id, CHOICES),
    extend: ({id}) => decisions.extendWait(id),
    regret: ({id}) => decisions.answerRegret(id, 'yes'),
    deposit:
      ({id}, _, {goals}) =>
      dispatch => {
        dispatch(giveUp([id]));
        dispatch(decisions.putTowardsGoal([id], goals[0].id));
      },
    uncategorise: ({categoryId}) =>
      categoryDeleted({id: categoryId, month: '2027-01'}),
  };
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(actions)),
    fc.nat(),
    fc.string({unit: 'binary'}),
    fc.nat(100),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 8, maxLength: 12}),
      async steps => {
        const app = await startStore({sample: 'demo'});
        for (const [name, pick, text, hours] of steps) {
          const items = itemsOf(app.state());
          app.dispatch(
            actions[name](items[pick % items.length], text, app.state()),
          );
          app.device.clock.advance(hours * 3_600_000);
          await app.saveNow();
        }
        expect(await storedOn(app.device)).toEqual(dataOf(app));
        app.close();
      },
    ),
    {numRuns: 30},
  );
});
