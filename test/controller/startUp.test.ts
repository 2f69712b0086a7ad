import { controllerSettingsSchema } from '@watthall/controller/settings';
import { openLevelStore } from '@watthall/controller/store/levelStore';
import { parseSettings } from '@watthall/core/settings/parseSettings';
import { describe, expect, onTestFinished, test } from 'vitest';

import { buildController } from '../support/controller/controllerProcess';
import { createDataDirectory } from '../support/controller/resources';

const SETTINGS = {
  SERVER_URL: 'https://127.0.0.1',
  CONTROLLER_SERIAL: 'WH-1',
  CONTROLLER_KEY: 'key',
  DATA_DIR: 'data',
  MQTT_URL: 'mqtt://127.0.0.1',
};

function parseServerUrl(SERVER_URL) {
  return parseSettings(controllerSettingsSchema, { ...SETTINGS, SERVER_URL }).serverUrl;
}

describe('settings', () => {
  test('missing ones stop the program with their names', async () => {
    const build = await buildController();
    onTestFinished(build.deleteFiles);
    const names = Object.keys(SETTINGS);
    const controller = build.spawnProcess(Object.fromEntries(names.map((name) => [name, ''])));
    expect(await controller.exitCode).toBe(1);
    for (const name of names) expect(controller.getOutput()).toContain(`Missing setting ${name}`);
  });

  test.each([
    'https://watthall.example',
    'http://localhost:3000',
    'http://127.0.0.1',
    'http://[::1]:80',
  ])('SERVER_URL may be %s', (url) => {
    expect(parseServerUrl(url)).toBe(url);
  });

  test.each(['http://watthall.example', 'http://127.0.0.1.example', 'watthall.example'])(
    'SERVER_URL may not be %s',
    (url) => {
      expect(() => parseServerUrl(url)).toThrow('Invalid setting SERVER_URL');
    },
  );
});

describe('the store', () => {
  test('refuses a format version that it does not know', async () => {
    const directory = await createDataDirectory();
    const store = await openLevelStore(directory);
    await store.write(new Map([['formatVersion', '99']]), { sync: false });
    await store.close();
    await expect(openLevelStore(directory)).rejects.toThrow('its format version is 99');
  });

  test('refuses a second controller', async () => {
    const directory = await createDataDirectory();
    const store = await openLevelStore(directory);
    onTestFinished(() => store.close());
    await expect(openLevelStore(directory)).rejects.toThrow('another controller is using it');
  });
});
