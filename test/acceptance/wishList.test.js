import {act, fireEvent, screen} from '@testing-library/react-native';
import {Text} from '../../src/components/base/Text';
import {HOUR, MINUTE} from '../../src/rules/calendar';
import {renderApp} from '../support/renderApp';
import {settle} from '../support/store';

// Everything on the screen has words in it, so the texts that render show which components did.
jest.mock('../../src/components/base/Text', () => ({
  Text: jest.fn(jest.requireActual('../../src/components/base/Text').Text),
}));

const textsRendered = () => Text.mock.calls.map(([{children}]) => children);

test('a tick of the clock renders only the countdowns that changed', async () => {
  const device = await renderApp({sample: '50'});
  expect(textsRendered()).toEqual(
    expect.arrayContaining(['Wish list', 'Headphones', '31\u00a0h left']),
  );

  Text.mockClear();
  await act(async () => device.clock.advance(MINUTE));
  expect(textsRendered()).toEqual([]);

  await act(async () => device.clock.advance(HOUR));
  expect(textsRendered().sort()).toEqual(['30\u00a0h left', '5\u00a0h left']);
});

test('a screen reader can give up and undo from the row', async () => {
  const device = await renderApp({sample: 'demo'});
  fireEvent.press(screen.getByRole('button', {name: 'Search'}));
  fireEvent.changeText(screen.getByPlaceholderText('Search'), 'headphones');
  const row = status =>
    screen.findByRole('button', {
      name: `Headphones, ¥3,299.00, 5 stars, ${status}`,
    });
  const labelsOf = ({props}) =>
    props.accessibilityActions.map(({label}) => label);
  async function perform(target, actionName) {
    fireEvent(target, 'accessibilityAction', {nativeEvent: {actionName}});
    await act(settle);
  }

  expect(labelsOf(await row('Cooling'))).toEqual(['Give up', 'Buy', 'Delete']);
  await perform(await row('Cooling'), 'giveUp');
  expect(device.widget.snapshot.get().blockedTotal).toBe('7685.00');
  // A sheet is a window of its own on a phone, but here it sits inside the screen that it hides.
  fireEvent.press(screen.getByLabelText('Done', {includeHiddenElements: true}));

  expect(labelsOf(await row('Blocked'))).toEqual(['Undo', 'Delete']);
  await perform(await row('Blocked'), 'undo');
  expect(await row('Considering')).toBeOnTheScreen();
});
