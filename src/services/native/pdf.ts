import {
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import {themes} from '../../styles/themes';
import type {FileService} from '../files';
import type {PdfService} from '../pdf';

/** Android adds digits to this name, so the file is renamed on its way to the exports. */
const DRAFT_NAME = 'afterwant-draft';
/** Android gives up by itself at 30 s. iOS never does. */
const TIMEOUT_MS = 35_000;

const A4_PAGE = {
  width: 595,
  height: 842,
  // The rest is read by iOS only, whose web view does not repeat the document's own top and bottom margins.
  paddingTop: 28,
  paddingBottom: 28,
  paddingLeft: 0,
  paddingRight: 0,
  bgColor: themes.light.colors.card,
  shouldPrintBackgrounds: true,
};

function printDraft(html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    let abandoned = false;
    const timer = setTimeout(() => {
      abandoned = true;
      reject(new Error('Printing the PDF timed out.'));
    }, TIMEOUT_MS);
    generatePDF({...A4_PAGE, html, fileName: DRAFT_NAME})
      .then(({filePath}) =>
        abandoned ? unlink(filePath) : resolve(encodeURI(`file://${filePath}`)),
      )
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Found by name, because a failed job leaves a file whose path it never gives. */
async function removeDrafts() {
  const entries = await readDir(TemporaryDirectoryPath);
  await Promise.all(
    entries
      .filter(({name}) => name.startsWith(DRAFT_NAME))
      .map(({path}) => unlink(path)),
  );
}

export function createPdf(files: FileService): PdfService {
  let printing = false;

  async function printToExports(html: string, fileName: string) {
    try {
      const draft = await printDraft(html);
      // iOS reports success even when it could not write.
      if ((await files.size(draft)) === 0) {
        throw new Error('The printed PDF is empty.');
      }
      if ((await files.list('exports')).includes(fileName)) {
        await files.remove('exports', fileName);
      }
      await files.copyIn(draft, 'exports', fileName);
      return files.uri('exports', fileName);
    } finally {
      await removeDrafts();
    }
  }

  return {
    async render(html, name) {
      // The library has one web view, and on iOS a second job takes over the first one's promise.
      if (printing) {
        throw new Error('Another PDF is being printed.');
      }
      printing = true;
      try {
        return await printToExports(html, `${name}.pdf`);
      } finally {
        printing = false;
      }
    },
  };
}
