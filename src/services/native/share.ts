import Share from 'react-native-share';
import type {ShareService} from '../share';

export function createShare(): ShareService {
  return {
    async open({uri, mimeType}) {
      await Share.open({url: uri, type: mimeType, failOnCancel: false});
    },
  };
}
