import {fireEvent, screen, within} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

test('the menu leads to each section', async () => {
  await renderApp({sample: 'demo'});
  const menu = within(
    screen.getByTestId('menu', {includeHiddenElements: true}),
  );
  for (const name of [
    'Sandbox',
    'Scenarios',
    'Report',
    'Settings',
    'Wish list',
    'Budgets & Goals',
  ]) {
    fireEvent.press(screen.getByRole('button', {name: 'Open menu'}));
    fireEvent.press(
      await menu.findByLabelText(name, {includeHiddenElements: true}),
    );
    expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
  }
});
