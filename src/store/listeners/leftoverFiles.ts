import {discardFiles, emptyFolder, photoNamesOf} from '../folders';
import type {Listener} from '../types';

/** A deleted item's photo stays until the next launch, so that Undo can bring it back. */
export const sweepLeftoverFiles: Listener = ({
  getState,
  services: {files, photoLibrary},
}) => {
  const inUseAtLaunch = getState().items;
  async function sweepPhotos() {
    const names = await files.list('photos');
    const inUse = [inUseAtLaunch, getState().items].map(photoNamesOf);
    await discardFiles(
      files,
      'photos',
      names.filter(name => !inUse.some(used => used.has(name))),
    );
  }
  Promise.allSettled([
    sweepPhotos(),
    emptyFolder(files, 'exports'),
    photoLibrary.clearCopies(),
  ]);
};
