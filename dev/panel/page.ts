import escapeHtml from 'escape-html';

import type { SimulatedSite } from '../building/simulatedSite';
import { listFeedableMetrics } from '../building/siteSimulation';
import type { CaughtMail } from '../server/mailCatcher';

const MAX_MAIL_COUNT = 10;

const STYLES = `
  body { max-width: 760px; margin: 0 auto; padding: 16px; background: #f7f7f7; color: #1c1c1e; font: 15px/1.45 system-ui, sans-serif; }
  section { margin: 16px 0; padding: 4px 20px 20px; border-radius: 24px; background: #fff; }
  form { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 12px; }
  button, input, select, textarea { min-height: 44px; max-width: 100%; padding: 0 14px; border: 0; border-radius: 14px; background: #f1f1f1; font: inherit; }
  button { background: #1b7a37; color: #fff; font-weight: 600; cursor: pointer; }
  textarea { flex: 1; padding: 10px 14px; font: 13px monospace; }
  pre { white-space: pre-wrap; font: inherit; }
  a { color: #1b7a37; }`;

function renderMail({ subject, to, receivedAt, text }: CaughtMail): string {
  return `<h3>${escapeHtml(subject)}</h3>
    <small>To ${escapeHtml(to)} at ${receivedAt}</small>
    <pre>${escapeHtml(text)}</pre>`;
}

function renderSite({ serial, simulation, isPowered }: SimulatedSite): string {
  const { units } = simulation.config;
  const serialField = `<input type="hidden" name="serial" value="${escapeHtml(serial)}">`;
  const sensorChannel = units.find((unit) => unit.kind === 'sensor')?.channel ?? 1;
  const sourceOptions = units.flatMap((unit) =>
    listFeedableMetrics(unit).map((metric) => {
      const selected = unit.channel === sensorChannel && metric === 'co2' ? 'selected' : '';
      return `<option value="${unit.channel}:${metric}" ${selected}>${escapeHtml(unit.name)}: ${metric}</option>`;
    }),
  );
  const exampleMessage = JSON.stringify({
    controllerSerial: serial,
    ts: new Date().toISOString(),
    readings: [{ sourceChannel: sensorChannel, metric: 'co2', value: 1200 }],
  });

  return `<section aria-label="Controller ${escapeHtml(serial)}">
    <h2>Controller ${escapeHtml(serial)}</h2>
    <form method="post" action="/dev/sites">${serialField}
      <button name="isResponsive" value="${!simulation.isResponsive}">${simulation.isResponsive ? 'Stop' : 'Resume'} acknowledging</button>
      <button name="isPowered" value="${!isPowered()}">Power ${isPowered() ? 'off' : 'on'}</button>
    </form>
    <form method="post" action="/dev/readings">${serialField}
      <select name="source" aria-label="Source">${sourceOptions.join('')}</select>
      <input name="value" type="number" step="any" value="1200" aria-label="Value" required>
      <button>Feed reading</button>
    </form>
    <form method="post" action="/dev/telemetry">
      <textarea name="message" rows="3" aria-label="Telemetry message">${escapeHtml(exampleMessage)}</textarea>
      <button>Feed message</button>
    </form>
  </section>`;
}

export function renderPanel(sites: SimulatedSite[], mails: CaughtMail[]): string {
  const recentMails = mails.slice(-MAX_MAIL_COUNT).reverse();
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Watthall development panel</title>
  <style>${STYLES}</style>
</head>
<body>
  <h1>Development panel</h1>
  <p><a href="/dev">Refresh</a> · <a href="/">Open the app</a></p>
  <section><h2>Mail</h2>${recentMails.map(renderMail).join('') || 'No mail yet.'}</section>
  <p>A fed value stands for one minute. Feeding a device's state is a change at the wall switch.</p>
  ${sites.map(renderSite).join('')}
</body>
</html>`;
}
