import type { CheerioAPI } from 'cheerio/slim';

import { LIVEWIRE_FIELD_PREFIX } from '../livewire-update.ts';

export interface SelectOption {
  value: string | undefined;
  label: string;
}

/** Lists the options that a visitor could choose, or returns null when the field has no select. */
export function readSelectOptions($: CheerioAPI, field: string): SelectOption[] | null {
  const select = $(`select[id="${LIVEWIRE_FIELD_PREFIX}${field}"]`).first();
  if (select.length === 0) return null;

  return select
    .find('option:not([value=""], [disabled], optgroup[disabled] > option)')
    .toArray()
    .map((option) => ({ value: $(option).attr('value'), label: $(option).text().trim() }));
}

/**
 * Returns the id of a control that could be the absent field in a new shape: any select except those of
 * `knownFields`, or an element of another type whose id starts with `absentField`.
 */
export function findUnknownControl($: CheerioAPI, absentField: string, knownFields: string[]): string | null {
  const knownIds = knownFields.map((field) => LIVEWIRE_FIELD_PREFIX + field);
  const controlIds = $(`select, [id^="${LIVEWIRE_FIELD_PREFIX}${absentField}"]`)
    .toArray()
    .map((element) => $(element).attr('id') ?? '');
  return controlIds.find((id) => !knownIds.includes(id)) ?? null;
}
