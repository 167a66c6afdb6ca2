import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';

import type { PortalSimulator } from './portal-simulator.ts';
import type { TableChange } from './sample-data.ts';
import { listTentInventory } from './tent-inventory.ts';

const tableChangeSchema = z.strictObject({
  action: z.enum(['open', 'remove']).default('open'),
  tentId: z.string(),
  date: z.string(),
  shift: z.string(),
  area: z.string().optional(),
});

/** `POST /simulator/tables` opens or removes one table. Without `area` it takes the tent's first. */
export function createSimulatorControlRoutes(simulator: PortalSimulator): FastifyPluginAsync {
  return (app) => {
    app.post('/simulator/tables', (request, reply) => {
      const { data, error } = tableChangeSchema.safeParse(request.body);
      const result = data ? changeTable(simulator, data) : { error: z.prettifyError(error) };
      return reply.code('error' in result ? 400 : 200).send(result);
    });
    return Promise.resolve();
  };
}

function changeTable(
  simulator: PortalSimulator,
  change: z.infer<typeof tableChangeSchema>,
): TableChange | { error: string } {
  const { tents, season } = simulator.festival;
  const tent = tents.find(({ id }) => id === change.tentId);
  const tentIds = tents.map(({ id }) => id);
  if (!tent) return describeChoices('tentId', change.tentId, tentIds);

  const inventory = listTentInventory(tent, season);
  const shifts = inventory.filter(({ date }) => date === change.date);
  const dates = inventory.map(({ date }) => date);
  if (shifts.length === 0) return describeChoices('date', change.date, dates);

  const shift = shifts.find(({ label }) => label === change.shift);
  const shiftLabels = shifts.map(({ label }) => label);
  if (!shift) return describeChoices('shift', change.shift, shiftLabels);

  const area = shift.areas.find(({ label }) => change.area === undefined || label === change.area);
  const areaLabels = shift.areas.map(({ label }) => label);
  if (!area) return describeChoices('area', change.area, areaLabels);

  const portal = simulator.getPortal(tent.id);
  if (change.action === 'open') portal.openArea(shift, area);
  else portal.removeArea(shift.id, area.id);
  return { ...change, area: area.label };
}

function describeChoices(
  field: string,
  value: string | undefined,
  choices: (string | null)[],
): { error: string } {
  return { error: `${field} must be one of ${[...new Set(choices)].join(', ')}, got "${value}"` };
}
