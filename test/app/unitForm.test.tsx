import { fireEvent, screen } from 'expo-router/testing-library';

import { api } from '@watthall/core/endpoints';

import { LIVE_POLL_INTERVAL_MS, openDevicesScreen } from '../support/app/devicesScreen';
import { buildController, buildDevice } from '../support/app/records';
import { advanceTime, setUpApp } from '../support/app/setUpApp';
import { ResponseError } from '../support/app/StandInServer';
import { pressControl } from '../support/app/pressControl';

const app = setUpApp();

async function openDeviceForm(buttonName, controllers = [buildController({ nextChannel: 3 })]) {
  app.server.setHandler(api.controllers.listAll, () => controllers);
  app.server.setHandler(api.controllers.listDiscovered, () => []);
  await openDevicesScreen(app, [buildDevice({ version: 1 })]);
  await pressControl('button', buttonName);
}

test('an organization without a controller is led to add one', async () => {
  await openDeviceForm('Add device', []);
  await pressControl('button', 'Add controller');
  expect(screen.getByLabelText('Serial')).toBeOnTheScreen();
});

test.each([
  ['channelInUse', /Channel 3 is taken by “Stairs”/],
  ['connectionInUse', /“Stairs” already has this connection/],
])('the conflict %s names the other unit', async (code, expectedText) => {
  app.server.setHandler(api.devices.create, ({ body }) => {
    throw new ResponseError(409, code, {
      details: { channel: body.channel, unitName: 'Stairs' },
    });
  });
  await openDeviceForm('Add device');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Porch');
  await pressControl('button', 'Save');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an invalid register address is reported at its field', async () => {
  await openDeviceForm('Add device');
  await pressControl('radio', 'Modbus TCP');
  fireEvent.changeText(screen.getByLabelText('Address'), '3x');
  await pressControl('button', 'Save');
  expect(screen.getByText('Enter a whole number such as 52 or 0x34.')).toBeOnTheScreen();
});

test('an edit sends the version that the form was opened with', async () => {
  app.server.setHandler(api.devices.update, () => buildDevice());
  await openDeviceForm('Edit device');
  app.server.live.devices[0].version = 2;
  await advanceTime(LIVE_POLL_INTERVAL_MS);
  await pressControl('button', 'Save');
  expect(app.server.getRequests(api.devices.update)).toMatchObject([{ body: { version: 1 } }]);
});
