import { parseJson } from '@festival-tables/domain';
import type { Store } from 'tinybase/store';
import type { z } from 'zod';

import { createObservable, type WritableObservable } from '../async/observable';

/** Gives typed access to one JSON value of `store`. A missing or damaged value reads as `defaultValue`. */
export function createStoredValue<Value>(
  store: Store,
  valueId: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): WritableObservable<Value> {
  const observable = createObservable(parseStoredJson(store.getValue(valueId), schema) ?? defaultValue);
  return {
    ...observable,
    set(value) {
      store.setValue(valueId, JSON.stringify(value));
      observable.set(value);
    },
  };
}

export function parseStoredJson<Value>(json: unknown, schema: z.ZodType<Value>): Value | undefined {
  return typeof json === 'string' ? parseJson(json, schema) : undefined;
}
