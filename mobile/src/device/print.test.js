import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { shareFile } from './files';
import { previewPdf, sharePdf } from './print';

const mockDisk = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.name = parts.at(-1);
    }

    create({ overwrite } = {}) {
      if (mockDisk.has(this.uri) && !overwrite) throw new Error('The file already exists');
    }

    write(content) {
      mockDisk.set(this.uri, content);
    }

    async move(target, options) {
      await new Promise((resolve) => setTimeout(resolve));
      target.create(options);
      target.write(mockDisk.get(this.uri));
      mockDisk.delete(this.uri);
    }
  },
}));

let shared;

beforeEach(() => {
  mockDisk.clear();
  shared = [];
  shareAsync.mockImplementation(async (uri, { mimeType }) => shared.push([uri, mimeType, mockDisk.get(uri)]));
  printToFileAsync.mockImplementation(async ({ html }) => {
    mockDisk.set('file:///cache/Print/5c1f.pdf', html);
    return { uri: 'file:///cache/Print/5c1f.pdf' };
  });
});

test('a PDF is A4, is named after its number, and can be shared again', async () => {
  await sharePdf({ name: 'BL-2027-0001', html: 'first' });
  await sharePdf({ name: 'BL-2027-0001', html: 'second' });
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    }),
  );
  expect(shared).toEqual([
    ['file:///cache/BL-2027-0001.pdf', 'application/pdf', 'first'],
    ['file:///cache/BL-2027-0001.pdf', 'application/pdf', 'second'],
  ]);
});

test('a landscape page is A4 on its side', async () => {
  await sharePdf({ name: 'GST', html: '', landscape: true });
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 842, height: 595 }));
});

test('closing the preview is no failure, but a broken one is', async () => {
  const page = { name: 'Quotation DRAFT', html: '' };
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await previewPdf(page);
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/Quotation DRAFT.pdf' });

  printAsync.mockRejectedValueOnce(new Error('No print service'));
  await expect(previewPdf(page)).rejects.toThrow('No print service');
});

test("a customer's name cannot lead a file out of its folder or past the longest name", async () => {
  const bytes = Uint8Array.of(80, 75);
  await shareFile({ name: 'M/s Rao #2 ../50%.zip', type: 'application/zip', content: bytes });
  await shareFile({ name: `${'श'.repeat(120)}.csv`, type: 'text/csv', content: 'a,b' });
  expect(shared).toEqual([
    ['file:///cache/M s Rao 2 .. 50.zip', 'application/zip', bytes],
    [`file:///cache/${'श'.repeat(60)}.csv`, 'text/csv', 'a,b'],
  ]);
});
