import { type FeedTent, MINUTE_MS, SECOND_MS, type TentStatus, toTimestamp } from '@festival-tables/domain';
import { buildTent } from '@festival-tables/domain/test/builders';

const TENT_NAMES = {
  armbrustschuetzen: 'Armbrustschützenzelt',
  augustiner: 'Augustiner-Festhalle',
  boandlkramerei: 'Boandlkramerei',
  braeurosl: 'Bräurosl',
  kaiserschmarrn: 'Café Kaiserschmarrn',
  'fischer-vroni': 'Fischer-Vroni',
  hacker: 'Hacker-Festzelt',
  hofbraeu: 'Hofbräu-Festzelt',
  kaefer: 'Käfer',
  loewenbraeu: 'Löwenbräu-Festzelt',
  marstall: 'Marstall',
  ochsenbraterei: 'Ochsenbraterei',
  paulaner: 'Paulaner Festzelt',
  poschner: 'Poschner',
  schottenhamel: 'Schottenhamel',
  schuetzen: 'Schützen-Festzelt',
  schuetzenlisl: 'Schützenlisl',
  weinzelt: 'Weinzelt',
  'zur-bratwurst': 'Zur Bratwurst',
};

/** The festival's tents. Those that `statuses` does not name were read within the last minute. */
export function buildSampleTents(nowMs: number, statuses: Record<string, TentStatus> = {}): FeedTent[] {
  return Object.entries(TENT_NAMES).map(([id, name], index) => {
    const status = statuses[id] ?? 'ok';
    const readAgeMs = status === 'ok' ? 3 * (index + 1) * SECOND_MS : 39 * MINUTE_MS;
    const wasRead = status !== 'pending' && status !== 'disabled';
    const lastSuccessfulReadAt = wasRead ? toTimestamp(nowMs - readAgeMs) : null;
    return buildTent({ id, name, sortOrder: index + 1, status, lastSuccessfulReadAt });
  });
}
