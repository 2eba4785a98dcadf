import {act, configure, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {prepareDevice} from '../../dev/prepareDevice';
import {createDevice} from '../../dev/standIns';
import {App} from '../../src/App';
import {NOW} from './now';
import {settle} from './store';

configure({asyncUtilTimeout: 30_000});

const metrics = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

/** The whole app on React Native's own components. Takes the options of the preview's address. */
export async function renderApp(options = {}, device = createDevice()) {
  await prepareDevice(device, {now: NOW, ...options});
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <App services={device} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('button');
  await act(settle);
  return device;
}
