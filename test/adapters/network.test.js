import {NativeModules} from 'react-native';

// The real library runs over this double of its native half.
NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: jest.fn(),
};
const {createNetwork} = require('../../src/services/native/network');

test.each([
  [{type: 'wifi', isConnected: true}, false],
  [{type: 'none', isConnected: false}, true],
  [{type: 'unknown', isConnected: null}, false],
])('%j reads as offline: %s, and nothing is pinged', async (state, offline) => {
  const ping = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  expect(await createNetwork().isOffline()).toBe(offline);
  expect(ping).not.toHaveBeenCalled();
});
