import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { listPhotos, replacePhotos } from '@/store/projectStore';

import { createExportFixture } from './exportFixture';

async function exportCsvText(fixture: Awaited<ReturnType<typeof createExportFixture>>) {
  const { files } = await fixture.exportFiles('csv');
  return Buffer.from(fixture.platform.fileStore.readFile(files[0].path)).toString('utf8');
}

async function exportFilenameCell(filename: string) {
  const csv = await exportCsvText(await createExportFixture({ filenames: [filename] }));
  return Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data[1][0];
}

describe('CSV export', () => {
  it('writes a byte order mark, a header and the tally of each kept photo', async () => {
    const fixture = await createExportFixture();
    await fixture.decidePhoto(1, 'skip');
    const [firstPhoto] = listPhotos(fixture.store.getState());
    replacePhotos(fixture.store, [{ ...firstPhoto, keepVoteCount: 3, skipVoteCount: 1 }]);

    expect(await exportCsvText(fixture)).toBe(
      '\ufefffilename,keep votes,skip votes,host decision\r\na.jpg,3,1,keep\r\nc.jpg,0,0,keep',
    );
  });

  it('lists a photo whose original is missing', async () => {
    const fixture = await createExportFixture();
    fixture.deleteAsset('asset-0');

    expect(await exportCsvText(fixture)).toContain('a.jpg');
  });

  it('separates columns with semicolons in a region with a decimal comma', async () => {
    const fixture = await createExportFixture();
    fixture.platform.getLanguageTags = () => ['de-DE'];

    expect(await exportCsvText(fixture)).toContain('a.jpg;0;0;keep');
  });

  it.each(['결혼식 🎉.jpg', 'صورة.jpg', 'a,"b".jpg', 'two\nlines.jpg'])(
    'preserves the filename %j',
    async (filename) => {
      expect(await exportFilenameCell(filename)).toBe(filename);
    },
  );

  it.each(['=1+1.jpg', '+1.jpg', '-1.jpg', '@a.jpg', ' =1.jpg', '\t1.jpg', '＝1.jpg', '=1\n2.jpg'])(
    'escapes the formula-like filename %j',
    async (filename) => {
      expect(await exportFilenameCell(filename)).toBe(`'${filename}`);
    },
  );
});
