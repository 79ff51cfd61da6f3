import { Refusal } from '../../domain/errors';
import type { SqlDriver } from './SqlDriver';

type Migrations = readonly (readonly string[])[];

/** Brings the database up to date in one transaction, or leaves it exactly as it was. */
export async function bringUpToDate(
  driver: SqlDriver,
  migrations: Migrations,
): Promise<void> {
  const applied = Number((await driver.query('PRAGMA user_version'))[0][0]);
  if (applied > migrations.length) {
    throw new Refusal(
      'Your projects were saved by a newer version of Tallyrod. Update the app to open them. Nothing has been changed.',
    );
  }
  if (applied < migrations.length) {
    // A generated table rebuild drops a parent table, and SQLite ignores this pragma inside a transaction.
    await driver.query('PRAGMA foreign_keys = OFF');
    await driver.query('BEGIN');
    try {
      for (const statement of migrations.slice(applied).flat()) {
        await driver.query(statement);
      }
      if ((await driver.query('PRAGMA foreign_key_check')).length > 0) {
        throw new Error(
          'The update would have left records without their parents.',
        );
      }
      await driver.query(`PRAGMA user_version = ${migrations.length}`);
      await driver.query('COMMIT');
    } catch (error) {
      // On a full disk SQLite has rolled back already, and refuses to do it again.
      await driver.query('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
  await driver.query('PRAGMA foreign_keys = ON');
}
