import { createServer } from '@watthall/server/createServer';
import { beforeAll, expect, test } from 'vitest';

import { signInAs } from '../../dev/server/testLogins';
import { createMember, generateEmail } from '../support/server/organizations';
import { createRecords } from '../support/server/routeRecords';
import { ROUTE_TABLE } from '../support/server/routeTable';
import { setUpTestServer } from '../support/server/setUpTestServer';

const server = setUpTestServer();
let otherSite;

beforeAll(async () => {
  otherSite = (await createRecords(server)).site;
});

const ALLOWED = 'allowed';
/** Answered with 404, or with every entry of a batch rejected. */
const NOT_FOUND = 404;

const NO_CREDENTIALS = { anonymous: 401, controller: 401, otherController: 401 };

function listExpectedOutcomes(access, namesOwnRecord) {
  const outsider = namesOwnRecord ? NOT_FOUND : ALLOWED;
  const forAllUsers = (outcome) => ({
    nonMember: outcome,
    otherAdmin: outcome,
    viewer: outcome,
    operator: outcome,
    admin: outcome,
  });
  const members = {
    ...NO_CREDENTIALS,
    ...forAllUsers(ALLOWED),
    nonMember: 403,
    otherAdmin: outsider,
  };
  return {
    public: {
      anonymous: ALLOWED,
      controller: ALLOWED,
      otherController: ALLOWED,
      ...forAllUsers(ALLOWED),
    },
    session: { ...NO_CREDENTIALS, ...forAllUsers(ALLOWED) },
    invitee: { ...NO_CREDENTIALS, ...forAllUsers(NOT_FOUND) },
    viewer: members,
    operator: { ...members, viewer: 403 },
    admin: { ...members, viewer: 403, operator: 403 },
    controller: {
      anonymous: 401,
      ...forAllUsers(401),
      controller: ALLOWED,
      otherController: outsider,
    },
  }[access];
}

async function getOutcome(client, route, records) {
  const response = await client.send(route.endpoint, route.buildRequest(records));
  const text = await response.text();
  if (text.includes('"accepted":0')) return NOT_FOUND;
  return [401, 403, 404].includes(response.status) || response.status >= 500
    ? response.status
    : ALLOWED;
}

function listMountedRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route)
      return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listMountedRoutes(handle) : [];
  });
}

test('the table lists every route that the server mounts', async () => {
  const { app, close } = await createServer(server.context);
  await close();
  expect(ROUTE_TABLE.map((route) => route.name).sort()).toEqual(
    listMountedRoutes(app.router).sort(),
  );
});

test.each(ROUTE_TABLE)('$name is open to $access', async (route) => {
  const records = await createRecords(server);
  const { organization, controllerClient, controller } = records.site;
  const clients = {
    anonymous: server.anonymous,
    nonMember: await signInAs(server.context, generateEmail()),
    otherAdmin: await createMember(server, otherSite.organization, 'admin'),
    otherController: otherSite.controllerClient,
    controller: controllerClient,
    viewer: await createMember(server, organization, 'viewer'),
    operator: await createMember(server, organization, 'operator'),
  };
  const outcomes = {};
  for (const [callerName, client] of Object.entries(clients)) {
    outcomes[callerName] = await getOutcome(client, route, records);
  }
  // The operator may have deleted the record.
  const adminRecords = route.endpoint.method === 'delete' ? await createRecords(server) : records;
  outcomes.admin = await getOutcome(adminRecords.site.admin, route, adminRecords);

  const requestText = JSON.stringify(route.buildRequest(records));
  const identifiers = [
    controller.serial,
    ...Object.values(records).flatMap((record) => record.id ?? []),
  ];
  const namesOwnRecord = identifiers.some((identifier) => requestText.includes(identifier));
  expect(outcomes).toEqual(listExpectedOutcomes(route.access, namesOwnRecord));
});
