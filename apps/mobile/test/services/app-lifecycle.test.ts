import { AppState } from 'react-native';

import { createNativeAppLifecycle } from '../../src/services/app-lifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the state %s, isInForeground is %s', (state, expected) => {
  AppState.currentState = state;

  expect(createNativeAppLifecycle().isInForeground()).toBe(expected);
});

test('reports a state change', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const onChange = jest.fn();
  createNativeAppLifecycle().subscribe(onChange);

  addEventListener.mock.lastCall[1]('background');

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('removes its listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockReturnValueOnce({ remove });

  createNativeAppLifecycle().subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
