import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { TLSSocket } from 'node:tls';

import mqtt, { type MqttClient } from 'mqtt';

import { Backoff } from '../../lib/backoff';
import { getErrorMessage } from '../../lib/text';

/** The client disconnects after 1.5 times this without a packet, within the command timeout. */
const KEEPALIVE_SECONDS = 5;
const MAX_RECONNECT_DELAY_MS = 5000;
/** How long `publish` waits for the first connection. */
const START_UP_TIMEOUT_MS = 1000;

export interface BrokerHandlers {
  onConnect(): void;
  /** `topic` is relative to the base topic. */
  onMessage(topic: string, payload: Buffer, retained: boolean): void;
}

/** An MQTT connection with at-most-once delivery: QoS 0, no offline queue and no retain flag. */
export class BrokerConnection {
  private readonly client: MqttClient;
  private readonly startUp: Promise<unknown>;
  private failure: { since: number; message: string } | null = null;

  constructor(
    url: string,
    private readonly baseTopic: string,
    handlers: BrokerHandlers,
  ) {
    const backoff = new Backoff(250, MAX_RECONNECT_DELAY_MS);
    const client = mqtt.connect(url, {
      queueQoSZero: false,
      keepalive: KEEPALIVE_SECONDS,
      connectTimeout: 10_000,
      reconnectPeriod: backoff.getNextDelayMs(),
      reconnectOnConnackError: true,
      resubscribe: false,
      // The cache preallocates 65,536 buffers.
      writeCache: false,
    });
    this.client = client;
    this.startUp = Promise.race([
      new Promise((resolve) => client.once('connect', resolve)),
      sleep(START_UP_TIMEOUT_MS, undefined, { ref: false }),
    ]);

    client.on('connect', () => {
      this.failure = null;
      backoff.reset();
      client.options.reconnectPeriod = backoff.getNextDelayMs();
      if (client.stream instanceof Socket) client.stream.setNoDelay();
      client.subscribe(`${baseTopic}/#`, (error) => error && this.recordFailure(error));
      handlers.onConnect();
    });
    client.on('reconnect', () => {
      client.options.reconnectPeriod = backoff.getNextDelayMs();
    });
    client.on('message', (topic, payload, packet) => {
      handlers.onMessage(topic.slice(baseTopic.length + 1), payload, packet.retain);
    });
    client.on('error', (error) => {
      this.recordFailure(error);
      this.discardUnsentData();
    });
    client.on('close', () => this.recordFailure(this.failure ?? 'connection closed'));
  }

  get isConnected(): boolean {
    return this.client.connected;
  }

  /** Returns why the broker is unavailable, and since when by `performance.now()`. */
  getFailure(): { since: number; message: string } | null {
    return this.failure;
  }

  async publish(topic: string, payload: object): Promise<void> {
    await this.startUp;
    if (!this.isConnected) throw new Error('Not connected to the MQTT broker');
    const options = { qos: 0, retain: false } as const;
    await this.client.publishAsync(`${this.baseTopic}/${topic}`, JSON.stringify(payload), options);
  }

  async close(): Promise<void> {
    this.discardUnsentData();
    await this.client.endAsync(true);
  }

  private recordFailure(error: unknown): void {
    const since = this.failure?.since ?? performance.now();
    this.failure = { since, message: getErrorMessage(error) };
  }

  /** After an ordinary close, the kernel would still deliver buffered commands when it can. */
  private discardUnsentData(): void {
    const { stream } = this.client;
    const isPlainTcp = stream instanceof Socket && !(stream instanceof TLSSocket);
    if (isPlainTcp && stream.readyState === 'open') stream.resetAndDestroy();
  }
}
