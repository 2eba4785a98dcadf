export const recovery = {
  unreadable: {
    title: 'Your data did not open',
    message:
      'The phone’s storage could not be read. Nothing was changed or deleted. Trying again, or restarting the phone, often helps.',
  },
  damaged: {
    title: 'Your data did not open',
    message:
      'Part of what is stored is missing or damaged. Afterwant has left all of it as it was.',
  },
  newer: {
    title: 'Update Afterwant',
    message:
      'Your data was saved by a newer version. Update the app to open it. Nothing was changed or deleted.',
  },
  stillFailing: 'It still did not open. The other ways forward are below.',
  export: {
    title: 'Keep a copy first',
    about:
      'Saves the stored data as it is, with your photos, so that it can be repaired later. It is not a backup you can restore.',
    start: 'Export what is stored',
    running: 'Exporting',
    failed:
      'The copy could not be made. Restart the phone, check that it has free space, then try again.',
  },
  startAgain: {
    start: 'Start again',
    title: 'Delete everything and start again?',
    message:
      'All stored records and photos are deleted for good. Your purchases stay with your store account.',
    confirm: 'Delete everything',
    failed: 'The storage could not be written. Nothing was deleted.',
  },
  saveFailed: {
    title: 'Changes not saved yet',
    again: 'Changes still not saved',
    message:
      'The phone may be full. Free some space without closing Afterwant.',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'This screen could not be shown. Your data is still here. If it keeps happening, make a backup below.',
    back: 'Back to the start',
  },
};
