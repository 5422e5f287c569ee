import fs from 'node:fs';
import path from 'node:path';

import SqliteDatabase from 'better-sqlite3';

import { openDatabase } from '@/database/openDatabase';

import { createSqliteAdapter } from '../support/launchDevice';
import { getStagedItems } from '../support/staging';
import { TestDevice } from '../support/TestDevice';

const ARCHIVE_ID = '7073e09b-acc2-47a4-a657-6f2b4c05a32d';
const ARCHIVE_PATH = 'archives/3fce7d25-5f68-4210-a627-8cd65cef2462/Trip 旅行.zip';
const PHOTO_ID = '19504ec7-e3c2-412e-90e1-e54151bade04';
const PRESET_ID = '74d50294-0448-4a38-8a22-8f603ebf0642';
const RULE_ID = 'df0a0559-ec64-42ef-bc63-6e5af45f3489';
const CREATED_AT_MS = Date.UTC(2027, 0, 1);

let device;
let database;

beforeEach(async () => {
  device = new TestDevice(createSqliteAdapter);
  const dump = fs.readFileSync(path.join(__dirname, 'version1.sql'), 'utf8');
  new SqliteDatabase(path.join(device.rootPath, 'database.db')).exec(dump).close();
  database = await openDatabase(device.adapters);
});

describe('a version 1 database', () => {
  it('keeps its archives', () => {
    expect(database.archives.getRows()).toMatchObject([
      {
        id: ARCHIVE_ID,
        jobId: ARCHIVE_ID,
        partIndex: 0,
        name: 'Trip 旅行.zip',
        filePath: ARCHIVE_PATH,
        sizeBytes: 506,
        originalBytes: 505,
        entryCount: 2,
        compressionLevel: 'best',
        comment: 'Line 1\nLine 2',
        timestampPolicy: 'now',
        isEncrypted: true,
        ruleId: RULE_ID,
        status: 'ready',
        exportedCount: 1,
        unlockedBy: 'credit',
        createdAtMs: CREATED_AT_MS,
        error: null,
      },
    ]);
  });

  it('keeps its entries', async () => {
    expect(await database.archiveEntries.readItems(ARCHIVE_ID)).toMatchObject([
      { path: 'Trip/10_30.txt', isDirectory: false, originalBytes: 500, compressedBytes: 40 },
      { path: '写真.jpg', isDirectory: false, modifiedAtMs: 1_600_000_000_000 },
      { path: 'Trip/Empty', isDirectory: true },
    ]);
  });

  it('keeps its warnings', async () => {
    expect(await database.archiveWarnings.readItems(ARCHIVE_ID)).toMatchObject([
      { path: 'Trip/.secret', reason: 'hidden', renamedPath: null },
      { path: 'Trip/copy.txt', reason: 'removedByUser', renamedPath: null },
      { path: 'Trip/10:30.txt', reason: 'renamed', renamedPath: 'Trip/10_30.txt' },
    ]);
  });

  it('keeps its credits and plan', () => {
    expect(database.entitlement.getFields()).toMatchObject({
      credits: 1,
      plan: 'weekly',
      planExpiresAtMs: Date.UTC(2027, 0, 8),
      lastVerifiedAtMs: CREATED_AT_MS,
    });
  });

  it('keeps its purchase records', () => {
    const expected = [
      ['credit_single', 'tok-test-7750e502-a08d-405a-9e99-7257bb588752'],
      ['credit_single', 'tok-test-4f5f5d13-4781-4d99-813f-c3e788e3a959'],
      ['unlimited_weekly', 'tok-test-7ecd82e3-4853-4d50-8d72-f09744087842'],
    ].map(([productId, storeToken]) => ({
      productId,
      storeToken,
      state: 'granted',
      createdAtMs: CREATED_AT_MS,
    }));

    expect(database.purchaseRecords.getRows()).toMatchObject(expected);
  });

  it('keeps its rules', () => {
    expect(database.rules.getRows()).toMatchObject([
      {
        id: RULE_ID,
        name: "Bob's rule",
        includedExtensions: ['txt', 'jpg'],
        excludedExtensions: ['tar.gz'],
        maxFileBytes: 3_000_000_000,
        presetId: PRESET_ID,
        splitByDirectory: true,
      },
    ]);
  });

  it('keeps its name presets', () => {
    expect(database.namePresets.getRows()).toMatchObject([
      { id: PRESET_ID, label: 'Invoices', pattern: 'Invoices {date}' },
    ]);
  });

  it('keeps its shortcuts', () => {
    expect(database.shortcuts.getRows()).toMatchObject([
      { id: '71eee1d1-6c28-45c8-8836-bc6f6948eae4', label: 'Zip invoices', ruleId: RULE_ID },
    ]);
  });

  it('keeps its settings', () => {
    expect(database.settings.getFields()).toMatchObject({
      theme: 'highContrast',
      accent: 'teal',
      animations: false,
      haptics: false,
      boldText: true,
      backgroundAlerts: true,
    });
  });

  it('keeps its staged items and their copies through a launch', async () => {
    device.writeFile(`../app/cache/staging/${PHOTO_ID}.jpg`, 'photo');

    await device.launchApp();

    expect(getStagedItems(device)).toMatchObject([
      {
        sourceType: 'directory',
        displayName: 'Trip',
        originalUri: 'file:///user/Trip',
        removedUris: ['file:///user/Trip/copy.txt'],
      },
      {
        sourceType: 'photo',
        assetId: 'ASSET/L0/001',
        source: { kind: 'file', name: '写真.jpg', sizeBytes: 5, modifiedAtMs: 1_600_000_000_000 },
      },
    ]);
  });

  it("keeps its archive's file through a launch", async () => {
    device.writeFile(`../app/documents/${ARCHIVE_PATH}`, Buffer.alloc(506));

    const { archiveService } = await device.launchApp();

    await expect(archiveService.assertUsable(ARCHIVE_ID)).resolves.toBeUndefined();
  });
});
