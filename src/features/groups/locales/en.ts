export const groupsEn = {
  groupOfDevices_one: 'Group of {{count}} device',
  groupOfDevices_other: 'Group of {{count}} devices',
  namesAndMore_one: '{{names}} and {{count}} more',
  namesAndMore_other: '{{names}} and {{count}} more',
  chooseTargets: 'Choose devices or groups',
  noDevices: 'There is nothing to switch here yet. An admin can add devices.',
  onCount: '{{onCount}} of {{total}} on',
  unknownCount: '{{unknownCount}} unknown',
  waiting: 'Waiting · {{confirmedCount}} of {{total}} confirmed',
  holdHint: 'Applies when you next switch or dim this group here.',
  held_one: '{{count}} device is held, so schedules and rules do not switch it.',
  held_other: '{{count}} devices are held, so schedules and rules do not switch them.',
  members: 'Devices',
  add: 'Add group',
  edit: 'Edit group',
  delete: 'Delete group',
  name: 'Name',
  chooseMembers: 'Choose devices',
  empty: {
    title: 'No groups yet',
    message: 'A group switches several devices at once, by hand or from a schedule or rule.',
  },
  problems: {
    unknownTarget: 'One of the chosen devices or groups no longer exists. Choose again.',
    overlap:
      '“{{deviceName}}” would be in “{{scheduleName}}” and “{{otherScheduleName}}” at the same time ({{start}}–{{end}}). Their slots must not overlap.',
    multipleControllers:
      '“{{unitName}}” and “{{otherUnitName}}” are on different controllers, but everything in the rule “{{ruleName}}” must be on one.',
  },
} as const;
