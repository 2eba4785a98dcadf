export const photo = {
  label: 'Photo',
  add: 'Add photo',
  replace: 'Replace photo',
  remove: 'Remove photo',
  readPrice: 'Price from photo',
  chosen: 'The photo you chose',
  close: 'Close photo',
  reading: 'Reading the photo…',
  onDevice: 'It is read on this device and never uploaded.',
  tapPrice_one: 'Tap the price to use it',
  tapPrice_other: 'Tap the right price',
  keep: 'Keep this photo with the item',
  keepReplaces: 'It replaces the current photo.',
  another: 'Choose another photo',
  noPrice: 'No price found.',
  noPriceHelp: 'Try a closer, sharper picture, or type the price above.',
  priceDenied:
    'Photo access is off. Enter the price manually or allow access in Settings.',
  denied: 'Photo access is off. Allow access in Settings to add a photo.',
  unreadable: 'This photo could not be opened. Try another one.',
  notSaved: {
    title: 'The photo could not be saved',
    message:
      'The device may be short of space, or the picture is no longer there. Everything you entered is still here.',
    confirm: 'Save without it',
  },
};
