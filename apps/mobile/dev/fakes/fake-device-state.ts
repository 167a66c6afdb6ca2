import type { AppLifecycle } from '../../src/services/app-lifecycle';
import type { Connectivity } from '../../src/services/connectivity';
import { createEmitter } from './emitter';

export interface FakeConnectivity extends Connectivity {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity({ isOnline } = { isOnline: true }): FakeConnectivity {
  const changes = createEmitter();
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline: (nextValue) => {
      isOnline = nextValue;
      changes.emit();
    },
  };
}

export interface FakeAppLifecycle extends AppLifecycle {
  setInForeground: (isInForeground: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribe: changes.subscribe,
    setInForeground: (nextValue) => {
      isInForeground = nextValue;
      changes.emit();
    },
  };
}
