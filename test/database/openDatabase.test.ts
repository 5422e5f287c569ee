import { range } from 'remeda';

import { openDatabase } from '@/database/openDatabase';

import { failDatabaseCalls, restoreDatabase } from '../support/databaseFaults';
import { createSqliteAdapter } from '../support/launchDevice';
import { TestDevice } from '../support/TestDevice';

const PRESET = { id: 'preset', label: 'Old label', pattern: 'Old pattern' };

let adapters;
let database;

beforeEach(async () => {
  ({ adapters } = new TestDevice(createSqliteAdapter));
  database = await openDatabase(adapters);
});

describe('commitChanges', () => {
  let namePresets;

  beforeEach(async () => {
    ({ namePresets } = database);
    await database.commitChanges(() => [namePresets.prepareInsert(PRESET)]);
  });

  async function readStoredPresets() {
    return (await openDatabase(adapters)).namePresets.getRows();
  }

  it('commits nothing of a batch when SQLite refuses one change', async () => {
    const commit = database.commitChanges(() => [
      namePresets.prepareInsert({ ...PRESET, id: 'other' }),
      namePresets.prepareInsert(PRESET),
    ]);

    await expect(commit).rejects.toMatchObject({ code: 'DATABASE_WRITE_FAILED' });
    expect([namePresets.getRows(), await readStoredPresets()]).toEqual([[PRESET], [PRESET]]);
  });

  it.each([
    ['update', () => namePresets.prepareUpdate(PRESET.id, { label: 'Rejected label' })],
    ['deletion', () => namePresets.prepareDelete(PRESET.id)],
  ])(
    'does not save a failed %s with the next update of the record',
    async (_kind, prepareChange) => {
      failDatabaseCalls();
      await expect(database.commitChanges(() => [prepareChange()])).rejects.toThrow();
      restoreDatabase();

      await database.commitChanges(() => [
        namePresets.prepareUpdate(PRESET.id, { pattern: 'New' }),
      ]);

      expect(await readStoredPresets()).toEqual([{ ...PRESET, pattern: 'New' }]);
    },
  );

  it('loses no update among overlapping commits', async () => {
    const { entitlement } = database;
    const prepareIncrement = () => [
      entitlement.prepareUpdate({ credits: entitlement.getFields().credits + 1 }),
    ];

    await Promise.all(range(0, 5).map(() => database.commitChanges(prepareIncrement)));

    expect(entitlement.getFields().credits).toBe(5);
  });
});

describe('a paged table', () => {
  it.each([0, 500, 501, 65_534])('keeps %d items in order', async (itemCount) => {
    const items = range(0, itemCount);
    await database.commitChanges(() => database.archiveEntries.prepareInsert('archive', items));

    const { archiveEntries } = await openDatabase(adapters);

    expect(await archiveEntries.readItems('archive')).toEqual(items);
  });

  it("replaces one archive's items only", async () => {
    const { archiveEntries, commitChanges } = database;
    await commitChanges(() => archiveEntries.prepareInsert('first', range(0, 501)));
    await commitChanges(() => archiveEntries.prepareInsert('second', ['kept']));

    await commitChanges(() => archiveEntries.prepareReplace('first', ['new']));

    expect(await archiveEntries.readItems('first')).toEqual(['new']);
    expect(await archiveEntries.readItems('second')).toEqual(['kept']);
  });
});
