import { describe, expect, it } from 'vitest';

import { createSchedule, createSlot, DIMMER, METER, RELAY } from './support/fixtures';
import { createWrite, TestSite } from './support/TestSite';

function createUnresponsiveSite(options = {}) {
  const site = new TestSite(options);
  site.areDevicesResponding = false;
  return site;
}

describe('confirmation', () => {
  it('does not come from sending the write or from a report of another state', () => {
    const site = createUnresponsiveSite();
    site.sendCommand(40);
    site.reportLevel(0);
    expect(site.acknowledgements).toEqual([]);
  });

  it('comes when the device reports the requested state', () => {
    const site = createUnresponsiveSite();
    const commandId = site.sendCommand(40);
    site.advanceTo('Mon 00:00:09').reportLevel(40);
    expect(site.acknowledgements).toEqual([
      { commandId, status: 'confirmed', state: 'on', level: 40, ts: '2025-01-06T00:00:09.000Z' },
    ]);
  });

  it('needs a report even if the device already has the requested state', () => {
    const site = createUnresponsiveSite();
    site.sendCommand('off');
    expect(site.acknowledgements).toEqual([]);
    site.reportLevel(0);
    expect(site.acknowledgements).toMatchObject([{ status: 'confirmed', state: 'off' }]);
  });

  it('of on comes from a dimmer that reports its own remembered level', () => {
    const site = createUnresponsiveSite();
    site.sendCommand('on');
    site.reportLevel(70);
    expect(site.acknowledgements).toMatchObject([{ status: 'confirmed', state: 'on' }]);
  });

  it('of a level does not come from a report without a level', () => {
    const site = new TestSite();
    site.sendCommand(40);
    site.sendCommand('off');
    site.areDevicesResponding = false;
    const commandId = site.sendCommand(40);
    const output = { state: 'on', level: null };
    site.sendInput({ kind: 'deviceReport', channel: DIMMER.channel, output });
    expect(site.acknowledgements.at(-1).commandId).not.toBe(commandId);
  });

  it('of on comes from a report without a level, and needs no second write', () => {
    const site = createUnresponsiveSite();
    site.sendCommand('on');
    const output = { state: 'on', level: null };
    site.sendInput({ kind: 'deviceReport', channel: DIMMER.channel, output });
    expect(site.acknowledgements).toMatchObject([{ status: 'confirmed', state: 'on' }]);
    expect(site.advanceTo('Mon 01:00').listWrittenLevels()).toEqual([100]);
  });

  it('does not come after the deadline', () => {
    const site = createUnresponsiveSite();
    site.sendCommand(40);
    site.advanceTo('Mon 00:00:10').reportLevel(40);
    expect(site.acknowledgements).toEqual([]);
  });
});

describe('an unconfirmed command', () => {
  it.each([undefined, 15])(
    'with hold %s leaves nothing to write when the link returns at 60 s',
    (hold) => {
      const site = createUnresponsiveSite();
      site.markUnreachable(DIMMER);
      site.sendCommand('on', { hold });
      site.advanceTo('Mon 00:01').reportLevel(0);
      expect(site.advanceTo('Mon 01:00').listWrites()).toEqual([createWrite('Mon 00:00', 100)]);
    },
  );

  it('is reverted when the device carries it out just after the deadline', () => {
    const site = createUnresponsiveSite();
    site.sendCommand(40);
    site.advanceTo('Mon 00:00:11').reportLevel(40);
    expect(site.listWrittenLevels()).toEqual([40, 0]);
  });

  it('leaves the hold in place if it is a release', () => {
    const site = new TestSite();
    site.sendCommand(40, { hold: 'untilReleased' });
    site.areDevicesResponding = false;
    site.sendCommand('release');
    expect(site.advanceTo('Mon 00:01').getStatus().cause.kind).toBe('hold');
  });

  it('delays a schedule edge only until its deadline', () => {
    const site = createUnresponsiveSite({
      schedules: [createSchedule([createSlot('Mon 08:00-18:00', 60)])],
    });
    site.advanceTo('Mon 07:59:55').sendCommand(40);
    expect(site.advanceTo('Mon 08:00:06').listWrites().at(-1)).toEqual(
      createWrite('Mon 08:00:05', 60),
    );
  });

  it('fails when the driver cannot send the write', () => {
    const site = createUnresponsiveSite();
    const commandId = site.sendCommand(40);
    site.failWrite();
    expect(site.acknowledgements).toEqual([{ commandId, status: 'failed' }]);
  });

  it('does not fail with the expired write of an earlier command for the same level', () => {
    const site = createUnresponsiveSite();
    site.sendCommand(40);
    const commandId = site.advanceTo('Mon 00:00:05').sendCommand(40);
    site.advanceTo('Mon 00:00:11').failWrite(site.writes[0]);
    site.reportLevel(40);
    expect(site.acknowledgements).toMatchObject([{ commandId, status: 'confirmed' }]);
  });

  it('fails for a channel that is not a switchable device', () => {
    const site = new TestSite();
    const commandId = site.sendCommand('on', { device: METER });
    expect(site.acknowledgements).toEqual([{ commandId, status: 'failed' }]);
  });
});

describe('the deadline', () => {
  it.each([
    { expiresInMs: 2000, writeCount: 1 },
    { expiresInMs: 1999, writeCount: 0 },
    { expiresInMs: -50_000, writeCount: 0 },
  ])('allows $writeCount writes with $expiresInMs ms left', ({ expiresInMs, writeCount }) => {
    const site = new TestSite();
    site.sendCommand('on', { expiresInMs });
    expect(site.listWrites()).toHaveLength(writeCount);
  });

  it('applies to a command that waited in the queue', () => {
    const site = createUnresponsiveSite();
    site.sendCommand(40);
    site.advanceTo('Mon 00:00:01').sendCommand(70);
    expect(site.advanceTo('Mon 00:01').listWrittenLevels()).toEqual([40]);
  });
});

describe('commands to one device', () => {
  it('are written one at a time, in order', () => {
    const site = createUnresponsiveSite();
    site.sendCommand(40);
    site.sendCommand(70);
    expect(site.listWrittenLevels()).toEqual([40]);
    site.reportLevel(40);
    expect(site.listWrittenLevels()).toEqual([40, 70]);
  });

  it('continue after one has timed out', () => {
    const site = createUnresponsiveSite();
    site.sendCommand(40);
    site.advanceTo('Mon 00:00:05').sendCommand(70);
    expect(site.advanceTo('Mon 00:01').listWrites().at(-1)).toEqual(
      createWrite('Mon 00:00:10', 70),
    );
  });

  it('do not delay those to another device', () => {
    const site = createUnresponsiveSite();
    site.sendCommand(40);
    site.sendCommand('on', { device: RELAY });
    expect(site.listWrites(RELAY)).toHaveLength(1);
  });
});

describe('levels', () => {
  it('switches on at 100 at first', () => {
    const site = new TestSite();
    site.sendCommand('on');
    expect(site.getLevel()).toBe(100);
  });

  it('restores the last level above 0', () => {
    const site = new TestSite();
    for (const setting of [40, 0, 'on']) site.sendCommand(setting);
    expect(site.listWrittenLevels()).toEqual([40, 0, 40]);
  });

  it('takes level 0 as off', () => {
    const site = new TestSite();
    site.sendCommand(0);
    expect(site.acknowledgements).toMatchObject([{ state: 'off', level: 0 }]);
  });

  it('takes a level above 0 as on for a relay', () => {
    const site = new TestSite();
    site.sendCommand(40, { device: RELAY });
    expect(site.acknowledgements).toMatchObject([
      { status: 'confirmed', state: 'on', level: null },
    ]);
  });

  it('writes every level from 1 to 100 once and unchanged', () => {
    const site = new TestSite();
    const levels = Array.from({ length: 100 }, (_, index) => index + 1);
    for (const level of levels) site.sendCommand(level);
    expect(site.listWrittenLevels()).toEqual(levels);
  });
});
