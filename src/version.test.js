import {version} from '../package.json';
import {APP_VERSION} from './version';

test('Settings shows the version of the package', () => {
  expect(APP_VERSION).toBe(version);
});
