import { createTemporaryDatabase } from '../../dev/database-admin.ts';

/** Ends the run with one line, instead of one failure per test file, when PostgreSQL is not usable. */
export default async function checkDatabaseServer() {
  try {
    const { dropDatabase } = await createTemporaryDatabase();
    await dropDatabase();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
