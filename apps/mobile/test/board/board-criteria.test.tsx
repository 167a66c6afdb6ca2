import { buildAlert, buildCriteria } from '@festival-tables/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/render-app';
import { listCardTentNames } from './board-queries';

const WEINZELT_FILTER = buildCriteria({ tentIds: ['weinzelt'], slots: ['midday'] });
const HACKER_ALERT = buildAlert({ tentIds: ['hacker'] });

function renderAlertMatches(alert) {
  const seed = { filter: WEINZELT_FILTER, alerts: [alert] };
  return renderApp({ url: `/?alertId=${alert.id}`, services: { seed } });
}

describe('with a filter', () => {
  test('shows the filtered count, the total and the badge', async () => {
    await renderApp({ services: { seed: { filter: WEINZELT_FILTER } } });

    expect(screen.getByRole('heading', { name: '9 tables free, of 42 in total' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Filters, 2 active' })).toBeOnTheScreen();
  });

  test('that hides everything, names it and offers the other tables', async () => {
    const filter = buildCriteria({ dates: ['2026-09-25', '2026-09-26'], slots: ['evening'] });
    await renderApp({ services: { seed: { filter } } });
    expect(screen.getByText(/^Nothing for 25–26 Sep · evening\./)).toBeOnTheScreen();

    await pressButton('Show the 42 other tables');

    expect(screen.getByRole('heading', { name: /^42 tables free/ })).toBeOnTheScreen();
  });
});

describe('with an alertId', () => {
  test("shows the alert's matches instead of the filter's", async () => {
    await renderAlertMatches(HACKER_ALERT);

    expect(screen.getByText('Matches for your alert')).toBeOnTheScreen();
    expect(listCardTentNames()).toEqual(['Hacker-Festzelt']);
  });

  test("returns to the user's filter", async () => {
    await renderAlertMatches(HACKER_ALERT);

    await pressButton('Close');

    expect(listCardTentNames()).toEqual(['Weinzelt']);
  });

  test('says when the alert has no match', async () => {
    await renderAlertMatches(buildAlert({ tentIds: ['augustiner'] }));

    expect(screen.getByRole('heading', { name: 'Nothing matches this alert right now' })).toBeOnTheScreen();
  });

  test('of a deleted alert shows the filter', async () => {
    await renderApp({ url: `/?alertId=${HACKER_ALERT.id}`, services: { seed: { filter: WEINZELT_FILTER } } });

    expect(listCardTentNames()).toEqual(['Weinzelt']);
  });
});
