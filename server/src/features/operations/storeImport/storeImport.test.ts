import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createAdmin } from '../../../../test/factories/admins.ts';
import {
  buildNode,
  IMPORTS_PATH,
  insertImport,
  listStoreRows,
  postImportAction,
  previewImport,
  runImport,
  uploadFile,
} from '../../../../test/factories/storeImports.ts';
import { createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { dependencies, runQueuedJobs, setCurrentTime } from '../../../../test/testServer.ts';
import { ROW_BATCH_SIZE } from '../../platform/imports/files/fileContent.ts';
import { importPruningJob } from '../../platform/imports/importPruning.ts';
import { MAX_FILE_BYTES } from '../../platform/media/multipartUpload.ts';
import { suggestListMapping, TEMPLATE_TITLES } from './list/listColumns.ts';
import { storeImportJob } from './storeImportJob.ts';

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

function buildNodes(count) {
  return Array.from({ length: count }, (_, index) => buildNode(index + 1));
}

describe('an OpenStreetMap import', () => {
  it("publishes an unclaimed store with the element's values", async () => {
    const tags = {
      'name:ar': 'بيت الأرز',
      'addr:street': 'Sonnenallee',
      'addr:housenumber': '1',
      'contact:phone': '030 23125101;030 23125102',
      opening_hours: 'Mo 11:00-23:00',
      'diet:halal': 'only',
      takeaway: 'yes',
    };

    await runImport(admin, { elements: [buildNode(1, tags)] });

    expect(await listStoreRows()).toMatchObject([
      {
        status: 'published',
        ownerId: null,
        sourceId: 'node/1',
        name: 'بيت الأرز - Cedar House',
        category: 'restaurant',
        specialty: 'مطبخ لبناني',
        address: 'Sonnenallee 1',
        phone: '+493023125101',
        hours: { mon: '11:00-23:00' },
        halal: 'all',
        halalSource: 'openstreetmap',
        attributes: ['takeaway'],
      },
    ]);
  });

  it('makes a cuisine searchable in Arabic', async () => {
    await runImport(admin, { elements: [buildNode(1), buildNode(2, { name: 'Nile', cuisine: 'sudanese' })] });

    const { body } = await admin.api.get('/stores').query({ lat: 52.5, lng: 13.4, radius: 5, q: 'مطعم لبناني' });

    expect(body.data).toMatchObject([{ name: 'Cedar House' }]);
  });

  it('writes nothing before the confirmation', async () => {
    const preview = await previewImport(admin, { elements: [buildNode(1)] });

    expect(preview).toMatchObject({ status: 'ready', fileName: 'متاجر.txt', counts: { new: 1 } });
    expect(await listStoreRows()).toEqual([]);
  });

  it('writes only the chosen review rows', async () => {
    const elements = [1, 2].map(id => buildNode(id, { cuisine: 'turkish', 'diet:halal': 'yes' }));
    const preview = await previewImport(admin, { elements });

    await postImportAction(admin, preview, 'select', { isSelected: true, rowNumbers: [2] });
    await postImportAction(admin, preview, 'confirm');

    expect(await listStoreRows()).toMatchObject([{ sourceId: 'node/2' }]);
  });

  it('finds the copies of a row in its own batch and in a later one', async () => {
    const elements = buildNodes(ROW_BATCH_SIZE + 1);
    for (const index of [1, ROW_BATCH_SIZE]) {
      elements[index].lat = elements[0].lat;
    }

    const { counts } = await previewImport(admin, { elements });

    expect(counts).toMatchObject({ new: ROW_BATCH_SIZE - 1, duplicate: 2 });
  });

  it('adds no copy of a store that was published after the preview', async () => {
    const preview = await previewImport(admin, { elements: [buildNode(1)] });
    await createUnclaimedStore({ name: 'Restaurant Cedar House', lat: 52.501, lng: 13.4 });

    const { counts } = await postImportAction(admin, preview, 'confirm');

    expect(counts).toMatchObject({ new: 0, duplicate: 1 });
  });

  it('continues after an interruption with the next batch', async () => {
    const preview = await previewImport(admin, { elements: buildNodes(ROW_BATCH_SIZE + 1) });
    await admin.api.post(`${IMPORTS_PATH}/${preview.id}/confirm`).expect(200);
    const getCurrentTime = vi
      .fn(() => {
        throw new Error('Interrupted');
      })
      .mockReturnValueOnce(new Date());
    await expect(
      storeImportJob.runJob({ ...dependencies, getCurrentTime }, { importId: preview.id }),
    ).rejects.toThrow();
    expect(await listStoreRows()).toHaveLength(ROW_BATCH_SIZE);

    await runQueuedJobs();

    expect(await listStoreRows()).toHaveLength(ROW_BATCH_SIZE + 1);
  });

  it('is exported with its licence and without formulas', async () => {
    await runImport(admin, { elements: [buildNode(1, { name: '=Cedar' })] });

    const { text } = await admin.api.get('/admin/api/openstreetmap-export').expect(200);

    expect(text).toMatch(/"node\/1","'=Cedar",.*ODbL/);
  });
});

describe('a list import', () => {
  it('reads Arabic titles, a trade and a map link', async () => {
    await runImport(admin, 'اسم المسجد,النوع,الرابط\nالنور 📍,مسجد,https://maps.google.com/maps?q=32.09%2C35.71');

    expect(await listStoreRows()).toMatchObject([
      { name: 'النور', category: 'community', lat: 32.09, source: 'operator' },
    ]);
  });

  it('keeps a store whose phone number is invalid', async () => {
    const { rows } = await runImport(admin, 'name;lat;lng;phone\nCedar;52,5;13,4;12', { category: 'cafe' });

    expect(rows.data).toMatchObject([{ rowNumber: 2, problems: [{ code: 'invalid', field: 'phone', value: '12' }] }]);
    expect(await listStoreRows()).toMatchObject([{ name: 'Cedar', phone: null }]);
  });

  it('analyzes the file again with the chosen columns and category', async () => {
    const preview = await previewImport(admin, 'Cedar,52.5,13.4');
    expect(preview.counts.invalid).toBe(1);

    const { counts } = await postImportAction(admin, preview, 'analyze', {
      mapping: { name: 0, lat: 1, lng: 2 },
      category: 'cafe',
    });

    expect(counts).toMatchObject({ new: 1, invalid: 0 });
  });

  it.each(Object.values(TEMPLATE_TITLES))('recognizes every column of the template %s', titles => {
    const columns = titles.split(',').map(title => ({ title, sampleValue: '' }));

    expect(Object.keys(suggestListMapping(columns))).toHaveLength(columns.length);
  });

  it.each([
    ['file_too_large', () => Buffer.alloc(MAX_FILE_BYTES + 1)],
    ['file_unreadable', () => '{"elements": ['],
    ['file_empty', () => ''],
  ])('refuses an upload with %s', async (code, createContent) => {
    const { body } = await uploadFile(admin, createContent());

    expect(body.code).toBe(code);
  });
});

describe('importPruningJob', () => {
  it('deletes an unconfirmed import sooner than a confirmed one', async () => {
    const createdAt = new Date('2027-01-01');
    await insertImport({ createdAt });
    const { id } = await insertImport({ createdAt, confirmedAt: createdAt, status: 'completed' });
    setCurrentTime('2027-01-04');

    await importPruningJob.runJob(dependencies);

    expect((await admin.api.get(IMPORTS_PATH)).body.data).toMatchObject([{ id }]);
  });
});
