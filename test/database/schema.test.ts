import { range, toCamelCase } from 'remeda';

import { migrations } from '@/database/migrations';
import { MODEL_CLASSES } from '@/database/openDatabase';
import { schema } from '@/database/schema';

describe('schema', () => {
  it('has one migration for each version after 1', () => {
    const versions = migrations.sortedMigrations.map(({ toVersion }) => toVersion);

    expect(versions).toEqual(range(2, schema.version + 1));
  });

  it.each(Object.values(schema.tables))(
    'has a model property for each column of $name',
    ({ name, columns }) => {
      const modelClass = MODEL_CLASSES.find(({ table }) => table === name);
      const record = Object.create(modelClass.prototype);
      record._getRaw = jest.fn(() => null);

      for (const columnName of Object.keys(columns)) Reflect.get(record, toCamelCase(columnName));

      expect(record._getRaw.mock.calls.flat()).toEqual(Object.keys(columns));
    },
  );
});
