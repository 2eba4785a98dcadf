import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {Touchable} from '../../src/components/base/Touchable';
import {blockItem, createItem} from '../../src/rules/items';
import {defaultProfile} from '../../src/rules/profile';
import {groupByMonth} from '../../src/store/itemsByMonth';
import {NOW} from '../support/now';
import {renderApp} from '../support/renderApp';
import {settle} from '../support/store';

jest.mock('../../src/components/base/Touchable', () => ({
  Touchable: jest.fn(
    jest.requireActual('../../src/components/base/Touchable').Touchable,
  ),
}));

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function tap(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await act(settle);
}

test('a keystroke in Price redraws none of the choices', async () => {
  await renderApp({sample: 'demo', open: 'add'});
  type('Price', '32');
  Touchable.mockClear();
  type('Price', '329');
  expect(screen.getByText('4.4 h of work')).toBeOnTheScreen();
  expect(Touchable.mock.calls.map(([{label}]) => label)).toEqual(['Save']);
});

test('a photo still shows after the document directory has moved', async () => {
  const device = await renderApp({sample: 'empty', open: 'add'});
  const bytes = Uint8Array.from(Buffer.from('¥299'));
  device.photoLibrary.next.set({name: 'label.heic', bytes});
  await tap('Price from photo');
  await tap('¥299.00');
  type('Name', 'Earbuds');
  await tap('Save');
  device.lifecycle.background();
  await act(settle);
  screen.unmount();

  await device.photoLibrary.clearCopies();
  device.files.container.set('file:///moved');
  await renderApp({}, device);
  await screen.findByText('Earbuds');
  const {uri} = screen.UNSAFE_getByType(Image).props.source;
  expect(uri).toMatch(/^file:\/\/\/moved\/photos\//);
  expect(device.files.bytesAt(uri)).toEqual(bytes);
});

test.each([
  ['an open', item => item],
  ['a decided', blockItem],
])(
  '%s item priced with cents can be renamed after a change to yen',
  async (_, decide) => {
    const profile = defaultProfile('JPY');
    const now = Date.parse(NOW);
    const draft = {name: 'Mug', price: '12.50', desire: 3, source: 'ad'};
    const item = decide(
      createItem(draft, 'mug', profile.largeThreshold, now),
      profile,
      now,
    );
    await renderApp({
      sample: 'empty',
      data: {profile, items: groupByMonth([item])},
      open: 'item/mug',
    });
    await tap('Edit');
    type('Name', 'Tea mug');
    await tap('Save');
    expect(
      await screen.findByRole('heading', {name: 'Tea mug'}),
    ).toBeOnTheScreen();
  },
);
