import type { SqlConnection } from '@/device/device';

import { cutProject } from '../../dev/workshop-builder';
import { openSqliteConnection } from '../support/sqlite-connection';
import { createTwoSheetJob, provideConnection } from '../support/test-workshop';

let connection: SqlConnection;

beforeAll(async () => {
  connection = openSqliteConnection();
  const { workshop, projectId } = await createTwoSheetJob(provideConnection(connection));
  await cutProject(workshop, projectId);
});

const SIZE_COLUMNS = [
  ['materials', 'thickness'],
  ['materials', 'kerf'],
  ['materials', 'edgeTrim'],
  ['materials', 'keepSize'],
  ['stock', 'length'],
  ['stock', 'width'],
  ['parts', 'length'],
  ['parts', 'width'],
  ['parts', 'quantity'],
  ['steps', 'position'],
  ['remainders', 'length'],
  ['remainders', 'width'],
];

describe.each(SIZE_COLUMNS)('%s.%s', (table, column) => {
  test.each([3.5, -1, 100_001])('refuses %d', async (value) => {
    await expect(connection.runAsync(`UPDATE ${table} SET ${column} = ?`, [value])).rejects.toThrow(
      /cannot store REAL|CHECK constraint/,
    );
  });
});

test.each([
  ['a kerf of 51', 'UPDATE materials SET kerf = 51', 'CHECK'],
  ['a length of 0', 'UPDATE parts SET length = 0', 'CHECK'],
  ['a reservation without a project', "UPDATE stock SET status = 'reserved'", 'CHECK'],
  ['a dangling reference', 'DELETE FROM materials', 'FOREIGN KEY'],
  ['a change of unit', "UPDATE materials SET unit = 'sixteenth_in'", 'immutable'],
  ['a rewritten audit event', "UPDATE audit SET action = 'delete'", 'immutable'],
])('the database refuses %s', async (_, sql, expectedMessage) => {
  await expect(connection.execAsync(sql)).rejects.toThrow(expectedMessage);
});
