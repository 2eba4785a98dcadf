import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {settle} from '../support/store';

async function press(name) {
  fireEvent.press(await screen.findByLabelText(name));
  await act(settle);
}

test('a wish is added, cooled, revisited and given up on the phone’s own components', async () => {
  const {reminders, clock, widget, haptics} = await renderApp({sample: 'demo'});
  await press('Add item');
  fireEvent.changeText(screen.getByLabelText('Price'), '3,500');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Bicycle');
  await press('Save');
  expect(await screen.findByText('Cooling · 48 h left')).toBeOnTheScreen();
  expect(screen.getByText('46.7 h')).toBeOnTheScreen();

  await act(async () => {
    clock.advance(48 * 3_600_000);
    reminders.tap(
      reminders.all.get().find(({body}) => body.includes('Bicycle')),
    );
  });
  expect(await screen.findByText('Still want it?')).toBeOnTheScreen();
  await press('Give up');
  expect([widget.snapshot.get().amountText, haptics.buzzes.get()]).toEqual([
    '¥7,886.00',
    1,
  ]);
});
