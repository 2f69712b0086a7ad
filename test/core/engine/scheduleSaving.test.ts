import { describe, expect, it } from 'vitest';

import { createClosedDays, createSchedule, createSlot, DIMMER, RELAY } from './support/fixtures';
import { createWrite, TestSite } from './support/TestSite';

const OFFICE_SLOT = createSlot('Mon 08:00-18:00', 60);

function createSiteAtNoon() {
  return new TestSite({ schedules: [createSchedule([OFFICE_SLOT])] }).advanceTo('Mon 12:00');
}

function saveSchedule(site, slots, overrides = {}) {
  site.saveConfig({ schedules: [createSchedule(slots, overrides)] });
}

describe('saving a schedule', () => {
  it('applies a new current slot at once', () => {
    const site = new TestSite({ startAt: 'Mon 12:00' });
    saveSchedule(site, [OFFICE_SLOT]);
    expect(site.listWrites()).toEqual([createWrite('Mon 12:00', 60)]);
  });

  it('applies a changed level of the current slot at once', () => {
    const site = createSiteAtNoon();
    saveSchedule(site, [createSlot('Mon 08:00-18:00', 35)]);
    expect(site.getLevel()).toBe(35);
  });

  it('applies a current slot with changed times over a manual change', () => {
    const site = createSiteAtNoon();
    site.reportLevel(0);
    saveSchedule(site, [createSlot('Mon 08:00-19:00', 60)]);
    expect(site.getLevel()).toBe(60);
  });

  it('switches off a device whose current slot was removed', () => {
    const site = createSiteAtNoon();
    saveSchedule(site, [createSlot('Tue 08:00-18:00')]);
    expect(site.getLevel()).toBe(0);
  });

  it('switches off a device that was removed from the targets', () => {
    const site = createSiteAtNoon();
    saveSchedule(site, [OFFICE_SLOT], { deviceIds: [] });
    expect(site.getLevel()).toBe(0);
  });

  it('switches off when today becomes a closed day', () => {
    const site = createSiteAtNoon();
    const location = { closedDays: createClosedDays('Mon') };
    site.saveConfig({ schedules: [createSchedule([OFFICE_SLOT])], location });
    expect(site.getLevel()).toBe(0);
  });

  it('keeps a manual change when only another slot changes', () => {
    const site = createSiteAtNoon();
    site.reportLevel(20);
    saveSchedule(site, [createSlot('Mon 05:00-06:00'), OFFICE_SLOT]);
    expect(site.getLevel()).toBe(20);
  });

  it('moves only the device that was added to the targets', () => {
    const site = createSiteAtNoon();
    site.reportLevel(20);
    saveSchedule(site, [OFFICE_SLOT], { deviceIds: [DIMMER.id, RELAY.id] });
    expect([site.getLevel(DIMMER), site.getLevel(RELAY)]).toEqual([20, 100]);
  });

  it('leaves a device on that is outside the slots of a new schedule', () => {
    const site = new TestSite({ startAt: 'Mon 20:00' });
    site.reportLevel(70);
    saveSchedule(site, [OFFICE_SLOT]);
    expect(site.listWrites()).toEqual([]);
  });

  it('leaves devices as they are when the schedule is disabled or deleted', () => {
    const site = createSiteAtNoon();
    site.saveConfig({ schedules: [] });
    expect(site.advanceTo('Tue 00:00').getLevel()).toBe(60);
  });

  it('reports the new name of a renamed schedule', () => {
    const site = createSiteAtNoon();
    saveSchedule(site, [OFFICE_SLOT], { name: 'Hall lights' });
    expect(site.getStatus().cause.name).toBe('Hall lights');
  });
});

describe('sweep', () => {
  function createSweepSite(slots = [OFFICE_SLOT]) {
    return new TestSite({ schedules: [createSchedule(slots, { sweepMin: 120 })] });
  }

  it('switches off 120 minutes after a change at the device outside the slots', () => {
    const site = createSweepSite();
    site.advanceTo('Mon 01:00').reportLevel(70);
    expect(site.advanceTo('Mon 07:00').listWrites()).toEqual([createWrite('Mon 03:00', 0)]);
  });

  it('switches off after a plain command, with the sweep as the cause', () => {
    const site = createSweepSite();
    site.sendCommand('on');
    expect(site.advanceTo('Mon 02:00').listEvents('deviceChanged').at(-1)).toMatchObject({
      state: 'off',
      cause: { kind: 'sweep', name: 'Office lights' },
    });
  });

  it('applies within an off slot', () => {
    const site = createSweepSite([createSlot('Mon 00:00-06:00', 'off')]);
    site.advanceTo('Mon 01:00').reportLevel(70);
    expect(site.advanceTo('Mon 03:00').getLevel()).toBe(0);
  });

  it('does not apply within an on slot', () => {
    const site = createSweepSite();
    site.advanceTo('Mon 09:00').reportLevel(70);
    expect(site.advanceTo('Mon 17:59').getLevel()).toBe(70);
  });

  it('is cancelled by a slot that starts first', () => {
    const site = createSweepSite();
    site.advanceTo('Mon 07:00').reportLevel(70);
    expect(site.advanceTo('Mon 17:59').getLevel()).toBe(60);
  });

  it('does not end a hold', () => {
    const site = createSweepSite();
    site.sendCommand(70, { hold: 'untilReleased' });
    expect(site.advanceTo('Mon 07:00').getLevel()).toBe(70);
  });

  it('is cancelled when the schedule is disabled', () => {
    const site = createSweepSite();
    site.reportLevel(70);
    site.saveConfig({ schedules: [] });
    expect(site.advanceTo('Mon 07:00').getLevel()).toBe(70);
  });
});
