import {
  type AlertUpload,
  type Criteria,
  EMPTY_CRITERIA,
  isDateInSeason,
  MAX_ALERT_COUNT,
  normalizeCriteria,
  type ServerAlert,
} from '@festival-tables/domain';

import type { Festival } from '../configuration/festival.ts';
import type { Database } from '../database/database.ts';
import { createValidationProblem, type FieldError, ProblemError } from '../http/problem.ts';
import { listAlerts, upsertAlert } from './alert-queries.ts';

interface SaveAlertOptions {
  userId: string;
  id: string;
  upload: AlertUpload;
  festival: Festival;
}

/** `transaction` must hold the user's lock, or concurrent saves could pass the limit together. */
export async function saveAlert(
  transaction: Database,
  { userId, id, upload, festival }: SaveAlertOptions,
): Promise<ServerAlert> {
  const storedAlerts = await listAlerts(transaction, userId);
  const storedAlert = storedAlerts.find((alert) => alert.id === id);

  const fieldErrors = listFestivalErrors(upload, storedAlert ?? EMPTY_CRITERIA, festival);
  if (fieldErrors.length > 0) throw createValidationProblem(fieldErrors);
  if (!storedAlert && storedAlerts.length >= MAX_ALERT_COUNT) {
    throw new ProblemError('alert_limit_reached', `A user can have at most ${MAX_ALERT_COUNT} alerts.`);
  }

  const alert = { id, ...normalizeCriteria(upload), enabled: upload.enabled };
  await upsertAlert(transaction, { ...alert, userId });
  return { ...alert, lastTriggeredAt: storedAlert?.lastTriggeredAt ?? null };
}

/** Values of `storedCriteria` stay valid, so that an alert can still be paused after the festival changes. */
function listFestivalErrors(criteria: Criteria, storedCriteria: Criteria, festival: Festival): FieldError[] {
  const { season, tents } = festival;
  const tentErrors = criteria.tentIds
    .filter((tentId) => !tents.some(({ id }) => id === tentId) && !storedCriteria.tentIds.includes(tentId))
    .map((tentId) => ({ field: 'tentIds', message: `"${tentId}" is not a tent of this festival` }));
  const dateErrors = criteria.dates
    .filter((date) => !isDateInSeason(date, season) && !storedCriteria.dates.includes(date))
    .map((date) => ({
      field: 'dates',
      message: `${date} is outside the season, ${season.startDate} to ${season.endDate}`,
    }));
  return [...tentErrors, ...dateErrors];
}
