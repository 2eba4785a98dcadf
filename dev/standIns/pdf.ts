import type {PdfService} from '../../src/services/pdf';
import {createCell, whileSet} from './cell';
import type {Files} from './files';

/** Keeps the page as HTML, which the browser can show and print. */
export function createPdf(files: Files) {
  const failing = createCell(false);
  /** Holds a job for as long as it is set. */
  const stalled = createCell(false);
  let printing = false;

  const service: PdfService = {
    async render(html, name) {
      if (printing) {
        throw new Error('Another PDF is being printed.');
      }
      if (!/^[\w-]+$/.test(name)) {
        throw new Error(`Not a plain file name: ${name}`);
      }
      printing = true;
      await whileSet(stalled);
      printing = false;
      if (failing.get()) {
        throw new Error('The PDF could not be printed.');
      }
      return files.place(
        'exports',
        `${name}.pdf`,
        new TextEncoder().encode(html),
      );
    },
  };
  return {...service, failing, stalled};
}
