import {
  CachesDirectoryPath,
  exists,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoLibrary, PhotoPick} from '../photoLibrary';

async function openPicker(): Promise<PhotoPick> {
  const {didCancel, errorCode, assets} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    // A tall box, so that the text in a long screenshot stays readable.
    maxWidth: 2048,
    maxHeight: 8192,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
    // This is what makes iOS ask for permission first. Android's picker has nothing to ask for.
    includeExtra: Platform.OS === 'ios',
  });
  if (didCancel) {
    return {outcome: 'cancelled'};
  }
  if (errorCode) {
    return {outcome: errorCode === 'permission' ? 'denied' : 'failed'};
  }
  // iOS reports success even when it could not load the photo, as with one in iCloud while offline.
  const {uri, width, height} = assets?.[0] ?? {};
  return uri && width && height && (await exists(uri))
    ? {outcome: 'picked', uri}
    : {outcome: 'failed'};
}

export function createPhotoLibrary(): PhotoLibrary {
  let open = false;
  return {
    async pick() {
      // The picker holds one callback, so a second call would strand the first.
      if (open) {
        return {outcome: 'cancelled'};
      }
      open = true;
      try {
        return await openPicker();
      } catch {
        return {outcome: 'failed'};
      } finally {
        open = false;
      }
    },
    async clearCopies() {
      const [folder, copyName] =
        Platform.OS === 'ios'
          ? [TemporaryDirectoryPath, /^[\dA-F-]{36}\.(jpg|png|gif)$/]
          : [CachesDirectoryPath, /^rn_image_picker_lib_temp_/];
      const copies = (await readDir(folder)).filter(({name}) =>
        copyName.test(name),
      );
      await Promise.all(copies.map(({path}) => unlink(path)));
    },
  };
}
