import { buildCriteria, buildFeed, buildTent } from '@festival-tables/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakes/fake-clock';
import { pressButton, pressCheckbox, renderApp } from '../support/render-app';

const THURSDAY_24_SEPTEMBER = '2026-09-24T10:00:00Z';

async function renderForm({ now = '2026-09-01T10:00:00Z', filter = {}, feed = buildFeed() } = {}) {
  await renderApp({
    url: '/filters',
    services: {
      clock: createFakeClock(Date.parse(now)),
      feed: { ...feed, generatedAt: now },
      seed: { filter: buildCriteria(filter) },
    },
  });
}

function getCheckbox(name: string) {
  return screen.getByRole('checkbox', { name });
}

function listSelectedDays() {
  return screen
    .queryAllByRole('checkbox', { name: /September|October/, checked: true })
    .map((day) => day.props.accessibilityLabel);
}

describe('calendar', () => {
  test('acceptance 6: 18 Sep and 5 Oct are not selectable', async () => {
    await renderForm();

    await pressCheckbox('Friday 18 September');
    await pressCheckbox('Monday 5 October');

    expect(getCheckbox('Friday 18 September')).toBeDisabled();
    expect(getCheckbox('Monday 5 October')).toBeDisabled();
    expect(listSelectedDays()).toEqual([]);
  });

  test('selects the first and the last day of the season', async () => {
    await renderForm();

    await pressCheckbox('Saturday 19 September');
    await pressCheckbox('Sunday 4 October');

    expect(listSelectedDays()).toEqual(['Saturday 19 September', 'Sunday 4 October']);
  });

  test('disables a day at midnight in Munich', async () => {
    await renderForm({ now: '2026-09-23T22:00:00Z' });

    expect(getCheckbox('Wednesday 23 September')).toBeDisabled();
    expect(getCheckbox('Thursday 24 September')).toBeEnabled();
  });

  test('lets the user remove a selected day that has passed', async () => {
    await renderForm({ now: THURSDAY_24_SEPTEMBER, filter: { dates: ['2026-09-22'] } });

    await pressCheckbox('Tuesday 22 September');

    expect(listSelectedDays()).toEqual([]);
  });

  test('adds the remaining weekend days on Weekends', async () => {
    await renderForm({ now: THURSDAY_24_SEPTEMBER, filter: { dates: ['2026-09-25'] } });

    await pressButton('Weekends');

    expect(listSelectedDays()).toEqual([
      'Friday 25 September',
      'Saturday 26 September',
      'Sunday 27 September',
      'Saturday 3 October',
      'Sunday 4 October',
    ]);
  });

  test('offers to clear the days once every weekend is selected', async () => {
    await renderForm();
    await pressButton('Weekends');

    await pressButton('Clear days');

    expect(listSelectedDays()).toEqual([]);
  });

  test('takes the season from the feed', async () => {
    const season = { startDate: '2027-09-18', endDate: '2027-10-03', timeZone: 'Europe/Berlin' };

    await renderForm({ feed: buildFeed({ season }) });

    expect(getCheckbox('Saturday 18 September')).toBeEnabled();
    expect(getCheckbox('Monday 4 October')).toBeDisabled();
  });
});

describe('tents', () => {
  test('unchecks All when a tent is selected', async () => {
    await renderForm();

    await pressCheckbox('Tent B');

    expect(getCheckbox('All')).not.toBeChecked();
  });

  test('unchecks every tent on All', async () => {
    await renderForm({ filter: { tentIds: ['tent-a', 'tent-b'] } });

    await pressCheckbox('All');

    expect(screen.queryAllByRole('checkbox', { name: /^Tent/, checked: true })).toEqual([]);
  });

  test('omits an inactive tent', async () => {
    await renderForm({ feed: buildFeed({ tents: [buildTent({ active: false })] }) });

    expect(screen.queryByRole('checkbox', { name: 'Tent A' })).not.toBeOnTheScreen();
  });
});
