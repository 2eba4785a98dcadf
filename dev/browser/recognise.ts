import languageUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import {createWorker, OEM, PSM, type Worker} from 'tesseract.js';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import type {TextLine} from '../../src/rules/photo/lines';

let started: Promise<Worker> | undefined;

// English, because the Chinese data misreads ¥. Every path is local, or it would use a CDN.
async function startWorker() {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath,
    corePath,
    langPath: languageUrl.slice(0, languageUrl.lastIndexOf('/')),
    cacheMethod: 'none',
    // A failed job already rejects. Without a handler it would be thrown as well.
    errorHandler() {},
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    debug_file: '/dev/null',
  });
  return worker;
}

/** The browser decodes more formats than Tesseract does, and rejects what is no picture. */
async function draw(uri: string) {
  const picture = await createImageBitmap(await (await fetch(uri)).blob());
  const canvas = new OffscreenCanvas(picture.width, picture.height);
  canvas.getContext('2d')!.drawImage(picture, 0, 0);
  return canvas;
}

export async function recognise(uri: string): Promise<TextLine[]> {
  const canvas = await draw(uri);
  const worker = await (started ??= startWorker());
  const {data} = await worker.recognize(canvas, {}, {blocks: true});
  return (data.blocks ?? [])
    .flatMap(({paragraphs}) => paragraphs)
    .flatMap(({lines}) => lines)
    .map(({text, bbox}) => ({text, height: bbox.y1 - bbox.y0}));
}
