import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {applyAddress} from './browser/address';
import {createBrowserDevice} from './browser/device';
import {Panel} from './panel/Panel';
import './preview.css';

async function start() {
  const device = await createBrowserDevice();
  await applyAddress(device);
  // For browser tests in a window too narrow for the panel.
  Object.assign(window, {device});
  createRoot(document.getElementById('root')!).render(
    <>
      <main className="phone">
        <App services={device} />
      </main>
      <Panel device={device} />
    </>,
  );
}

start();
