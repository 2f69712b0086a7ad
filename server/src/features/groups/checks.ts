import type { Group } from '@watthall/core/groups/schemas';

import { assertSwitchableDevices } from '../automation/checks';
import type { Automation } from '../automation/snapshot';
import { assertSingleController } from '../rules/checks';
import { assertNoOverlap } from '../schedules/checks';

/** Checks a group's new members, and the schedules and rules that target the group. */
export function assertValidGroupChange(automation: Automation, changedGroup: Group): void {
  assertSwitchableDevices(automation, changedGroup.deviceIds, 'deviceIds');

  const { id } = changedGroup;
  const groups = automation.groups.map((group) => (group.id === id ? changedGroup : group));
  const changedAutomation = { ...automation, groups };
  for (const schedule of automation.schedules) {
    if (schedule.targetIds.includes(id)) assertNoOverlap(changedAutomation, schedule);
  }
  for (const rule of automation.rules) {
    if (rule.action.targetIds.includes(id)) assertSingleController(changedAutomation, rule, 409);
  }
}
