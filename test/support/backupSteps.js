export async function openBackupScreen(app) {
  await app.follow('settings');
  await app.tap(app.t('settings.backup.title'));
}

/** Presses a button that leads to the share sheet, and gives the file on offer. */
export async function shared(app, button) {
  await app.page.evaluate(() => window.device.share.offered.set(undefined));
  await app.tap(button);
  const offer = await app.page.waitForFunction(() => {
    const file = window.device.share.offered.get();
    return file && {...file, bytes: [...file.bytes]};
  });
  const {name, mimeType, bytes} = await offer.jsonValue();
  return {name, mimeType, buffer: Buffer.from(bytes)};
}

export async function chooseBackup(app, file) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(app.t('backup.restore.choose'));
  await (await chooser).setFiles(file);
}

/** Opens the item form on a phone whose clock cannot be watched, which makes the screen throw. */
export async function crash(app) {
  const mend = await app.page.evaluateHandle(() => {
    const {clock} = window.device;
    const {onTick} = clock;
    clock.onTick = () => {
      throw new Error('Broken on purpose');
    };
    return () => {
      clock.onTick = onTick;
    };
  });
  await app.follow('add');
  await app.text(app.t('recovery.crash.title')).waitFor();
  await mend.evaluate(call => call());
  const others = app.faults.filter(
    fault => !fault.includes('Broken on purpose'),
  );
  app.faults.splice(0, Infinity, ...others);
}
