import { z } from 'zod';

import type { OfferIds, SkippedRow } from './portal-adapter.ts';
import { PortalError } from './portal-error.ts';

/** The largest recorded list has a few dozen rows, and an API page has at most 100. */
const MAX_ROW_COUNT = 1000;

/** Excludes control characters, which PostgreSQL or a URL cannot carry, and the path segments "." and "..". */
export const portalIdSchema = z
  .union([z.int(), z.string()])
  .transform(String)
  .pipe(z.string().regex(/^(?!\.\.?$)\P{C}{1,100}$/u, 'must be an id of 1 to 100 printable characters'));

/** Rows stay unparsed here, so that one malformed row does not fail its whole list. */
export const rowListSchema = z.array(z.unknown());

export function parseJson<Content>(text: string, schema: z.ZodType<Content>, source: string): Content {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new PortalError('unrecognized', `${source} is not JSON`, { cause: error });
  }

  const result = schema.safeParse(json);
  if (!result.success) {
    throw new PortalError('unrecognized', `${source} has an unknown shape: ${describeIssue(result.error)}`);
  }
  return result.data;
}

interface RowFormat<Row> {
  /** Names the list in messages. */
  source: string;
  schema: z.ZodType<Row>;
  /** Returns the ids that are readable in a malformed row. */
  getIds: (malformedRow: unknown) => Partial<OfferIds>;
}

/** Skips malformed rows. A list that has only malformed rows has changed its shape, and fails the read. */
export function parseRows<Row>(
  rawRows: unknown[],
  { source, schema, getIds }: RowFormat<Row>,
): { rows: Row[]; skippedRows: SkippedRow[] } {
  if (rawRows.length > MAX_ROW_COUNT) {
    throw new PortalError('unrecognized', `${source} exceeds ${MAX_ROW_COUNT} rows, got ${rawRows.length}`);
  }

  const rows: Row[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const rawRow of rawRows) {
    const result = schema.safeParse(rawRow);
    if (result.success) {
      rows.push(result.data);
    } else {
      skippedRows.push({ ...getIds(rawRow), reason: `${source}: ${describeIssue(result.error)}` });
    }
  }

  const [firstSkippedRow] = skippedRows;
  if (firstSkippedRow && rows.length === 0) {
    throw new PortalError('unrecognized', `Every row is malformed in ${firstSkippedRow.reason}`);
  }
  return { rows, skippedRows };
}

export function readRowId(row: unknown, key: string): string | undefined {
  const fields = z.record(z.string(), z.unknown()).safeParse(row).data;
  return portalIdSchema.safeParse(fields?.[key]).data;
}

function describeIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
