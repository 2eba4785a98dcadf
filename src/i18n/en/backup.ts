export const backup = {
  inUse: {
    title: 'Backup and restore',
    headline: 'Only on this phone',
    lead: 'Afterwant uploads nothing and stays out of cloud backups. A backup file keeps your data safe, and carries it to a new phone.',
  },
  newPhone: {
    title: 'Restore a backup',
    headline: 'Welcome back',
    lead: 'On your old phone, make a backup in Afterwant’s Settings and send the file to this one. Then choose it here.',
  },
  purchases:
    'Pro and scenario packs are not in a backup. They stay with your store account.',
  limits:
    'A backup holds up to {{items}} items, and {{gigabytes}} GB with photos.',
  contents: {
    items: 'Items',
    photos: 'Photos',
    categories: 'Budgets',
    goals: 'Goals',
    sandboxes: 'Sandboxes',
    scenarioRuns: 'Scenarios',
  },
  make: {
    title: 'Make a backup',
    about:
      'One zip file, with your profile and settings too. It has no password, so keep it somewhere private.',
    start: 'Back up now',
    withoutPhotos: 'Back up without photos',
    running: 'Making the backup',
    failed:
      'The backup could not be made. Check that the phone has free space, then try again.',
    tooManyPhotos:
      'With your photos the backup would be over {{gigabytes}} GB. You can back up everything else.',
    tooManyRecords:
      'A backup holds up to {{items}} items and {{megabytes}} MB of records. Delete some old items, then try again.',
  },
  restore: {
    title: 'Restore from a file',
    about:
      'Choose the zip file, or the afterwant.json inside it. You will see what it holds before anything changes.',
    choose: 'Choose a backup file',
    unchanged: '{{why}} Nothing was changed.',
    done: 'Backup restored.',
  },
  preview: {
    title: 'What this backup holds',
    madeOn: '{{date}}, {{time}}',
    also: 'Your profile, substitutes and settings come with it.',
    missingPhotos_one:
      '{{photos}} photo is not in this file. Its item is restored without it.',
    missingPhotos_other:
      '{{photos}} photos are not in this file. Their items are restored without them.',
    start: 'Restore this backup',
    running: 'Restoring',
  },
  replace: {
    title: 'Replace the data on this phone?',
    message:
      'Everything now in Afterwant is replaced by this backup. This cannot be undone.',
    confirm: 'Replace',
  },
  refused: {
    device:
      'The file could not be read or stored. Check that it has downloaded and that the phone has free space.',
    notBackup: 'This file is not an Afterwant backup.',
    cutOff: 'This file is cut off or incomplete. Copy or download it again.',
    damaged: 'This zip file is damaged. Copy or download it again.',
    brokenJson:
      'This file is cut off, or was edited and is no longer valid JSON. Use the original.',
    notUtf8: 'This file was saved in another encoding. Save it as UTF-8.',
    locked:
      'This zip file has a password or an unusual compression. Unzip it, then zip it again without either.',
    newer:
      'This backup was made by a newer version of Afterwant. Update the app first.',
    severalBackups:
      'This zip file holds more than one backup. Zip the one you want by itself.',
    fileTooLarge:
      'This file is too large: a backup is at most {{gigabytes}} GB.',
    recordsTooLarge:
      'This file is too large: a backup’s records are at most {{megabytes}} MB.',
    tooManyItems: 'This file holds more than {{items}} items.',
    invalidValue: 'This file has a missing or invalid value at {{place}}.',
    tooLong:
      'The text at {{place}} is too long. A name holds {{nameLength}} characters and a note {{noteLength}}.',
    repeated: 'This file holds the same record twice, at {{place}}.',
  },
};
