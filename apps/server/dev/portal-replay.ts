import { ConfigurationError } from '../src/configuration/configuration-error.ts';
import { DEFAULT_FESTIVAL_FILE, loadFestival } from '../src/configuration/festival.ts';
import { createDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { runCommand } from '../src/run-command.ts';
import { createTemporaryDatabase } from './database-admin.ts';
import { createDevLogger } from './dev-logger.ts';
import { loadRecording } from './recording.ts';
import { replayRecording } from './replay-recording.ts';

await runCommand(async () => {
  const [, , path] = process.argv;
  if (path === undefined) throw new ConfigurationError('Usage: npm run portal:replay -- <recording.jsonl>');
  const snapshots = await loadRecording(path);
  const festival = await loadFestival(DEFAULT_FESTIVAL_FILE);
  const logger = createDevLogger();

  await using resources = new AsyncDisposableStack();
  const { url, dropDatabase } = await createTemporaryDatabase();
  resources.defer(dropDatabase);
  const database = resources.adopt(createDatabase(url, logger), (pool) => pool.destroy());
  await migrateDatabase(database);

  const summary = await replayRecording({ snapshots, festival, database, logger });
  const { firstListingCount, distinctListingCount, laterOpeningCount, mismatchedSnapshots } = summary;
  console.log(
    `${firstListingCount} first listings, ${distinctListingCount} distinct, ${laterOpeningCount} later openings`,
  );
  console.log(
    `The feed equaled ${snapshots.length - mismatchedSnapshots.length} of ${snapshots.length} snapshots`,
  );
  if (mismatchedSnapshots.length > 0) {
    console.error(`The feed differed after the snapshots of ${mismatchedSnapshots.join(', ')}`);
    process.exitCode = 1;
  }
});
