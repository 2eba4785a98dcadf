import {Linking} from 'react-native';
import {createInbox} from '../inbox';
import type {LinkService} from '../links';

export function createLinks(): LinkService {
  const opened = createInbox<string>();
  Linking.addEventListener('url', ({url}) => opened.post(url));
  Linking.getInitialURL().then(url => url && opened.post(url));
  return {
    onOpen: opened.subscribe,
    openSystemSettings: () => Linking.openSettings(),
  };
}
