import { createHash } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';

import type { Endpoint } from '@watthall/core/api/endpoint';
import { protocolEndpoints } from '@watthall/core/protocol/endpoints';
import {
  batchResultSchema,
  inboxSchema,
  type Acknowledgement,
  type BatchResult,
} from '@watthall/core/protocol/messages';
import { SECOND_MS } from '@watthall/core/time/durations';
import { z } from 'zod';

import packageJson from '../../package.json' with { type: 'json' };

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** `config` is validated separately, so that commands still work while it is rejected. */
const inboxReplySchema = inboxSchema.extend({
  config: z.looseObject({ version: z.int() }).optional(),
});
export type InboxReply = z.infer<typeof inboxReplySchema>;

export type BatchKind = 'telemetry' | 'events';

export interface ServerLink {
  serial: string;
  /** Identifies the key without revealing it. */
  keyHash: string;
  fetchInbox(query: { configVersion: number; wait: number }): Promise<InboxReply>;
  sendBatch(kind: BatchKind, messages: object[]): Promise<BatchResult>;
  sendAcknowledgement(acknowledgement: Acknowledgement): Promise<void>;
  /** Fails the calls in progress and all later ones. */
  close(): void;
}

export class HttpStatusError extends Error {
  constructor(
    readonly status: number,
    path: string,
  ) {
    super(`${path} answered ${status}${status === 401 ? '; check CONTROLLER_KEY' : ''}`);
  }
}

export function createServerLink(settings: {
  serverUrl: string;
  serial: string;
  key: string;
}): ServerLink {
  const baseUrl = new URL(settings.serverUrl).href.replace(/\/+$/, '');
  const transport = baseUrl.startsWith('https:') ? https : http;
  const agent = new transport.Agent({ keepAlive: true, maxSockets: 16, timeout: 60 * SECOND_MS });
  const headers = { authorization: `Bearer ${settings.key}`, 'content-type': 'application/json' };
  const openRequests = new Set<http.ClientRequest>();
  let isClosed = false;

  async function callServer(
    { method, path }: Endpoint,
    { query = '', body, waitMs = 0 }: { query?: string; body?: string; waitMs?: number },
  ): Promise<string> {
    if (isClosed) throw new Error('The server link is closed');
    const timeout = waitMs + REQUEST_TIMEOUT_MS;
    const request = transport.request(baseUrl + path + query, { method, agent, headers, timeout });
    openRequests.add(request);
    request.on('close', () => openRequests.delete(request));
    request.on('timeout', () =>
      request.destroy(new Error(`${path} timed out after ${timeout} ms`)),
    );
    const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
      request.on('response', resolve).on('error', reject).end(body);
    });
    const responseBody = await text(response);
    const { statusCode = 0 } = response;
    if (statusCode < 200 || statusCode >= 300) throw new HttpStatusError(statusCode, path);
    return responseBody;
  }

  return {
    serial: settings.serial,
    keyHash: createHash('sha256').update(settings.key).digest('hex'),
    async fetchInbox({ configVersion, wait }) {
      const firmware = encodeURIComponent(packageJson.version);
      const query = `?configVersion=${configVersion}&wait=${wait}&firmware=${firmware}`;
      const waitMs = wait * SECOND_MS;
      const reply = await callServer(protocolEndpoints.getInbox, { query, waitMs });
      return inboxReplySchema.parse(JSON.parse(reply));
    },
    async sendBatch(kind, messages) {
      const { sendTelemetry, sendEvents } = protocolEndpoints;
      const endpoint = kind === 'telemetry' ? sendTelemetry : sendEvents;
      const reply = await callServer(endpoint, { body: JSON.stringify(messages) });
      return batchResultSchema.parse(JSON.parse(reply));
    },
    async sendAcknowledgement(acknowledgement) {
      const body = JSON.stringify(acknowledgement);
      await callServer(protocolEndpoints.sendAcknowledgement, { body });
    },
    close() {
      isClosed = true;
      for (const request of openRequests) request.destroy(new Error('The server link is closed'));
      agent.destroy();
    },
  };
}
