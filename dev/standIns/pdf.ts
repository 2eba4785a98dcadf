import type {PdfService} from '../../src/services/pdf';
import type {Files} from './files';

/** Keeps the page as HTML, which the browser can show and print. */
export function createPdf(files: Files): PdfService {
  return {
    render: async (html, name) =>
      files.place('exports', `${name}.pdf`, new TextEncoder().encode(html)),
  };
}
