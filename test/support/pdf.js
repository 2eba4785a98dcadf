import {expect, test} from '@playwright/test';

/** Taps Export PDF, has Chromium print what the share sheet was offered, and reads that PDF back. */
export async function exportPdf({page, tap, t}) {
  await page.evaluate(() => window.device.share.offered.set(undefined));
  await tap(t('report.pdf.export'));
  await page.waitForFunction(() => !!window.device.share.offered.get());
  const {name, mimeType, html} = await page.evaluate(() => {
    const {bytes, ...file} = window.device.share.offered.get();
    return {...file, html: new TextDecoder().decode(bytes)};
  });

  const printer = await page.context().newPage();
  const requests = [];
  printer.on('request', request => requests.push(request.url()));
  await printer.setContent(html);
  const bytes = await printer.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath(name),
  });
  await expect(printer.locator('script, [src], [href]')).toHaveCount(0);
  expect(requests).toEqual([]);
  await printer.close();

  const {extractText, getDocumentProxy} = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const {text: pages} = await extractText(pdf);
  const [, , width, height] = (await pdf.getPage(1)).view;
  // Some fonts map a Chinese character back to the radical that shares its glyph.
  const text = pages
    .join(' ')
    .replace(/[\u2e80-\u2fdf]/g, sign => sign.normalize('NFKC'))
    .replace(/\s+/g, ' ');
  return {name, mimeType, width, height, pageCount: pages.length, text};
}
