import {readDir, unlink} from '@dr.pogodin/react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import {createFiles} from '../../dev/standIns/files';
import {createPdf} from '../../src/services/native/pdf';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/container/tmp',
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

let files;
let pdf;
const onDisk = () => [...files.contents.keys()];

/** As Android does it: digits after the name, and a bare path. */
function print({fileName, html}) {
  const uri = files.place(
    'tmp',
    `${fileName}4711.pdf`,
    new TextEncoder().encode(html),
  );
  return {filePath: uri.replace('file://', '')};
}

beforeEach(() => {
  jest.useFakeTimers();
  files = createFiles();
  pdf = createPdf(files);
  generatePDF.mockReset().mockImplementation(async options => print(options));
  readDir.mockImplementation(async folder =>
    (await files.list('tmp')).map(name => ({name, path: `${folder}/${name}`})),
  );
  unlink.mockImplementation(path =>
    files.remove('tmp', path.split('/').at(-1)),
  );
});

test('prints A4 into the exports, replacing the last copy and leaving no draft', async () => {
  files.place('tmp', 'picked.jpg', Uint8Array.of(1));
  await pdf.render('first', 'Report');
  const uri = await pdf.render('second', 'Report');
  expect(uri).toBe('file:///container/exports/Report.pdf');
  expect(Buffer.from(files.bytesAt(uri)).toString()).toBe('second');
  expect(onDisk()).toEqual(['tmp/picked.jpg', 'exports/Report.pdf']);
  const [options] = generatePDF.mock.lastCall;
  expect(options).toMatchObject({width: 595, height: 842, bgColor: '#FFFFFF'});
  expect(options).not.toHaveProperty('directory');
});

test.each([
  [
    'no file',
    async () => ({filePath: '/container/tmp/missing.pdf'}),
    /No such file/,
  ],
  ['an empty file', async options => print({...options, html: ''}), /empty/],
  [
    'an error after a partial file',
    options => print(options) && Promise.reject(new Error('Disk full')),
    /Disk full/,
  ],
])(
  '%s is a failure that leaves nothing behind',
  async (_, outcome, message) => {
    generatePDF.mockImplementationOnce(outcome);
    await expect(pdf.render('page', 'Report')).rejects.toThrow(message);
    expect(onDisk()).toEqual([]);
    await expect(pdf.render('page', 'Report')).resolves.toMatch(/Report\.pdf$/);
  },
);

test('a job that hangs keeps others out until it times out, and its late file is removed', async () => {
  let finish;
  generatePDF.mockImplementationOnce(
    options => new Promise(resolve => (finish = () => resolve(print(options)))),
  );
  const outcome = pdf.render('page', 'Report').catch(error => error.message);
  await expect(pdf.render('page', 'Other')).rejects.toThrow(/Another PDF/);
  expect(generatePDF).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(35_000);
  expect(await outcome).toMatch(/timed out/);
  finish();
  await jest.advanceTimersByTimeAsync(0);
  expect(onDisk()).toEqual([]);
  await expect(pdf.render('page', 'Other')).resolves.toMatch(/Other\.pdf$/);
});
