import { randomUUID } from 'node:crypto';

import { ROLES } from '@watthall/core/accounts/roles';
import { telemetryMessageSchema, type TelemetryMessage } from '@watthall/core/protocol/telemetry';
import type { ServerContext } from '@watthall/server/lib/context';
import express, { type ErrorRequestHandler, type Router } from 'express';
import { z } from 'zod';

import type { SimulatedSite } from '../building/simulatedSite';
import type { SiteRegistry } from '../building/siteRegistry';
import { getDemoEmail } from '../demo/seedDemo';
import type { MailCatcher } from '../server/mailCatcher';
import { signInAs } from '../server/testLogins';
import { renderPanel } from './page';

const sessionRequestSchema = z.object({ role: z.enum([...ROLES, 'new']) });

/** The controller stamps a reading when it arrives, so `ts` is ignored. */
const fedMessageSchema = telemetryMessageSchema.omit({ ts: true });

const siteFormSchema = z.object({
  serial: z.string(),
  isResponsive: z.stringbool().optional(),
  isPowered: z.stringbool().optional(),
});

const sendErrorText: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response
    .status(400)
    .type('text')
    .send(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
};

/** The test logins, and the page for reading mail and controlling the simulated building. */
export function createPanelRouter(
  context: ServerContext,
  registry: SiteRegistry,
  mailCatcher: MailCatcher,
): Router {
  function findSite(serial: string): SimulatedSite {
    const site = registry.listSites().findLast((candidate) => candidate.serial === serial);
    if (!site) throw new RangeError(`No simulated controller has the serial "${serial}"`);
    return site;
  }

  function feedMessage({ controllerSerial, readings }: Omit<TelemetryMessage, 'ts'>): void {
    const { simulation } = findSite(controllerSerial);
    for (const reading of readings) simulation.feedReading(reading);
  }

  const router = express.Router();
  router.use(express.json(), express.urlencoded());

  router.get('/', (_request, response) => {
    response.send(renderPanel(registry.listSites(), mailCatcher.mails));
  });

  router.post('/sessions', async (request, response) => {
    const { role } = sessionRequestSchema.parse(request.body);
    const email =
      role === 'new' ? `new-${randomUUID().slice(0, 8)}@demo.example` : getDemoEmail(role);
    const { token } = await signInAs(context, email);
    response.json({ token });
  });

  router.post('/readings', (request, response) => {
    const { serial, source, value } = request.body;
    const [channel, metric] = String(source).split(':');
    const reading = { sourceChannel: Number(channel), metric, value: Number(value) };
    feedMessage(fedMessageSchema.parse({ controllerSerial: serial, readings: [reading] }));
    response.redirect(303, '/dev');
  });

  router.post('/telemetry', (request, response) => {
    const isFromForm = request.is('urlencoded');
    feedMessage(
      fedMessageSchema.parse(isFromForm ? JSON.parse(request.body.message) : request.body),
    );
    if (isFromForm) response.redirect(303, '/dev');
    else response.status(204).end();
  });

  router.post('/sites', async (request, response) => {
    const { serial, isResponsive, isPowered } = siteFormSchema.parse(request.body);
    const site = findSite(serial);
    if (isResponsive !== undefined) site.simulation.setResponsive(isResponsive);
    if (isPowered !== undefined) await site.setPowered(isPowered);
    response.redirect(303, '/dev');
  });

  router.use(sendErrorText);
  return router;
}
