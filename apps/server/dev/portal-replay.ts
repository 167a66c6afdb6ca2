import { ConfigurationError } from '../src/configuration/configuration-error.ts';
import { DEFAULT_FESTIVAL_FILE, loadFestival } from '../src/configuration/festival.ts';
import { runCommand } from '../src/run-command.ts';
import { createDevLogger } from './dev-logger.ts';
import { createMigratedDatabase } from './migrated-database.ts';
import { loadRecording } from './recording.ts';
import { replayRecording } from './replay-recording.ts';

await runCommand(async () => {
  const [, , path] = process.argv;
  if (path === undefined) throw new ConfigurationError('Usage: npm run portal:replay -- <recording.jsonl>');
  const festival = await loadFestival(DEFAULT_FESTIVAL_FILE);
  const snapshots = await loadRecording(path, festival.season);
  const logger = createDevLogger();

  await using resources = new AsyncDisposableStack();
  const { database } = await createMigratedDatabase(resources, logger);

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
