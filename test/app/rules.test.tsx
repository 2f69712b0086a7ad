import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from 'expo-router/testing-library';

import { LIST_POLL_INTERVAL_MS } from '@/features/automation/polling';
import { api } from '@watthall/core/endpoints';

import { buildRule, openAutomationScreen } from '../support/app/automationScreens';
import { pickDate } from '../support/app/pickers';
import { pressControl } from '../support/app/pressControl';
import { buildAccount, buildDevice, LOCAL_TIME } from '../support/app/records';
import { advanceTime, setUpApp } from '../support/app/setUpApp';

const app = setUpApp();

/** Opens the builder of "Fresh air", the first of two rules, and returns the server's rules. */
async function openRules(overrides = {}) {
  const rules = [
    buildRule(app.server.live, overrides),
    buildRule(app.server.live, { name: 'Night purge' }),
  ];
  await openAutomationScreen(app, 'rules', rules);
  return rules;
}

it('stores a time from the native time picker as minutes after midnight', async () => {
  const rules = await openRules({ event: { kind: 'timer', threshold: 0 } });
  await pickDate('Time', new Date(2024, 0, 10, 6, 30));
  await pressControl('button', 'Save');
  expect(rules[0].event.threshold).toBe(390);
});

it('rejects a duration above 1440 minutes at the field', async () => {
  await openRules();
  fireEvent.changeText(screen.getByLabelText('Duration'), '1441');
  await pressControl('button', 'Save');
  expect(screen.getByText('Enter 1,440 or less.')).toBeOnTheScreen();
});

it('states the limit of a timer offset without a sign', async () => {
  await openRules({ event: { kind: 'timer', mode: 'sunset', threshold: -15 } });
  fireEvent.changeText(screen.getByLabelText('Shift by'), '721');
  await pressControl('button', 'Save');
  expect(screen.getByText('Enter a whole number up to 720.')).toBeOnTheScreen();
});

it('repeats the try-out when the open rule fires', async () => {
  const rules = await openRules();
  await advanceTime(LIST_POLL_INTERVAL_MS);
  rules[0] = { ...rules[0], lastFiredAt: LOCAL_TIME };
  await advanceTime(LIST_POLL_INTERVAL_MS);
  await advanceTime(LIST_POLL_INTERVAL_MS);
  expect(app.server.getRequests(api.rules.tryOut)).toHaveLength(2);
});

describe('on a phone', () => {
  async function openRule(overrides = {}) {
    const rules = [buildRule(app.server.live, overrides)];
    await openAutomationScreen(app, 'rules', rules, { device: 'phone', selectedId: rules[0].id });
    return rules;
  }

  it('shows the status of the rule in its builder', async () => {
    await openRule({ syncStatus: 'pending', lastFiredAt: LOCAL_TIME });
    expect(screen.getByTestId('detail-pane')).toHaveTextContent(/Sync pending · Last fired 14:20/);
  });

  it('saves from the end of the builder', async () => {
    const rules = await openRule();
    fireEvent.changeText(screen.getByLabelText('Duration'), '20');
    await pressControl('button', 'Save rule');
    expect(rules[0].action.durationMin).toBe(20);
  });
});

it('blocks saving a source and a target on different controllers', async () => {
  app.server.live.devices = [buildDevice({ controllerId: randomUUID() })];
  await openRules();
  fireEvent.changeText(screen.getByLabelText('Limit'), '900');
  expect(
    screen.getByText(/“Board room” and “Open plan east” are on different controllers/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('saves an edit on the new version after the rule was disabled in the list', async () => {
  const rules = await openRules();
  fireEvent.changeText(screen.getByLabelText('Limit'), '900');
  await pressControl('switch', 'Enable Fresh air');
  await pressControl('button', 'Save');
  expect(app.server.getRequests(api.rules.update).at(-1).body.version).toBe(2);
  expect(rules[0]).toMatchObject({ enabled: false, event: { threshold: 900 } });
});

it('keeps typed text when a refetch reorders the rules', async () => {
  const rules = await openRules();
  fireEvent.changeText(screen.getByLabelText('Limit'), '900');
  rules.reverse();
  await advanceTime(LIST_POLL_INTERVAL_MS);
  expect(screen.getByLabelText('Limit')).toHaveDisplayValue('900');
});

it('moves a rule up in the order', async () => {
  const rules = await openRules();
  app.server.setHandler(api.rules.setOrder, () => rules);
  await pressControl('button', 'Change the order');
  await pressControl('button', 'Move Night purge up');
  expect(app.server.getRequests(api.rules.setOrder)).toMatchObject([
    { body: { ruleIds: [rules[1].id, rules[0].id] } },
  ]);
});

it('deletes a rule after confirmation', async () => {
  await openRules();
  await pressControl('button', 'Delete');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await advanceTime(1);
  expect(screen.getByTestId('rule-row')).toHaveTextContent(/Night purge/);
});

it('disables editing while offline', async () => {
  await openRules();
  app.server.isReachable = false;
  await advanceTime(LIST_POLL_INTERVAL_MS);
  expect(screen.getByLabelText('Limit')).toBeDisabled();
  expect(screen.getByLabelText('Enable Fresh air')).toBeDisabled();
});

it('shows a viewer the rule without editing controls', async () => {
  app.server.account = buildAccount({ role: 'viewer' });
  await openRules();
  expect(screen.getByText('Board room · CO₂ above 1,000 ppm')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/Enable|Limit|Save|Delete|New rule|order/)).toEqual([]);
});
