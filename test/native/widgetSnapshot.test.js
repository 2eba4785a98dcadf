import {settingsChanged} from '../../src/store/slices/settings';
import {selectOpenItems} from '../../src/store/selectors/items';
import {giveUp, undoGiveUp} from '../../src/store/thunks/decisions';
import {settle, startStore} from '../support/store';

async function startInNewMonth() {
  const {device, dispatch, state} = await startStore({sample: 'demo'});
  expect(device.widget.snapshot.get().blockedCount).toBeGreaterThan(0);
  device.clock.moveTo('2027-02-01T00:00:01');
  await settle();
  return {
    device,
    headphones: selectOpenItems(state()).find(
      ({price}) => Number(price) === 3299,
    ).id,
    async after(action) {
      dispatch(action);
      await settle();
      return device.widget.snapshot.get();
    },
  };
}

test('starts a month at 0, then follows Give up and Undo', async () => {
  const {device, headphones, after} = await startInNewMonth();
  const zero = {
    month: '2027-02',
    blockedCount: 0,
    amountText: '¥0.00',
    countText: '0 things given up',
  };
  expect(device.widget.snapshot.get()).toMatchObject(zero);
  expect(await after(giveUp([headphones]))).toMatchObject({
    blockedCount: 1,
    amountText: '¥3,299.00',
    countText: '1 thing given up',
    zeroAmountText: zero.amountText,
    zeroCountText: zero.countText,
  });
  expect(await after(undoGiveUp([headphones]))).toMatchObject(zero);
});

test('hides the amount and keeps the count', async () => {
  const {headphones, after} = await startInNewMonth();
  await after(giveUp([headphones]));
  expect(await after(settingsChanged({hideWidgetAmount: true}))).toMatchObject({
    amountText: '••••',
    zeroAmountText: '••••',
    countText: '1 thing given up',
  });
});

test("speaks the app's language, not the phone's", async () => {
  const {after} = await startInNewMonth();
  expect(await after(settingsChanged({language: 'zh'}))).toMatchObject({
    titleText: '本月已拦截',
    countText: '放弃了 0 件',
    addText: '添加心愿',
  });
});

test('is not written again for a change that it does not show', async () => {
  const {device, after} = await startInNewMonth();
  const written = device.widget.snapshot.get();
  expect(await after(settingsChanged({appearance: 'dark'}))).toBe(written);
});
