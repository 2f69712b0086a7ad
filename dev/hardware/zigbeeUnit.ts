import {
  ZIGBEE_MODELS,
  type ZigbeeModel,
  type ZigbeeModelName,
  type ZigbeeModelOptions,
  type ZigbeeState,
} from './zigbeeModels';

export interface ZigbeeUnitOptions extends ZigbeeModelOptions {
  /** The `friendly_name`. */
  name: string;
  model: ZigbeeModelName;
  /** Merged into the model's initial state, which holds no measured values. */
  state?: ZigbeeState;
  /** Null leaves `software_build_id` out. */
  firmware?: string | null;
  /** Zigbee2MQTT's `retain` device option. */
  retain?: boolean;
}

export type PublishJson = (topic: string, payload: unknown, retain: boolean) => void;

export class SimulatedZigbeeUnit {
  /** The bridge's cache, in Zigbee2MQTT's own field names and units. */
  readonly state: ZigbeeState;
  /** Every `/set` payload that reached the bridge, answered or not. */
  readonly setRequests: ZigbeeState[] = [];
  getRequestCount = 0;
  /** While false, the unit ignores `/set` and `/get` without being reported offline. */
  responsive = true;
  private online = true;
  private readonly model: ZigbeeModel;

  constructor(
    private readonly options: ZigbeeUnitOptions,
    private readonly publishJson: PublishJson,
  ) {
    this.model = ZIGBEE_MODELS[options.model](options);
    this.state = { linkquality: 120, ...this.model.initialState, ...options.state };
  }

  /** Reports `values`, with all cached fields: a measurement, or a change at the wall switch. */
  publish(values: ZigbeeState = {}): void {
    Object.assign(this.state, values);
    if (this.online) this.publishCache();
  }

  publishCache(): void {
    this.publishJson(this.options.name, this.state, this.options.retain ?? false);
  }

  /** Publishes the unit's availability. An offline unit neither reports nor answers. */
  setOnline(online: boolean): void {
    this.online = online;
    const payload = { state: online ? 'online' : 'offline' };
    this.publishJson(`${this.options.name}/availability`, payload, true);
  }

  handleSet(request: ZigbeeState): void {
    this.setRequests.push(request);
    if (!this.online || !this.responsive) return;
    const supportedEntries = Object.entries(request).filter(([key]) => key in this.state);
    if (supportedEntries.length === 0) return;
    const values = Object.fromEntries(supportedEntries);
    if (values.state === 'ON' && values.brightness === 0) values.brightness = 1;
    this.publish(values);
  }

  handleGet(): void {
    this.getRequestCount += 1;
    if (this.responsive && !this.model.batteryPowered) this.publish();
  }

  /** Returns the unit's entry in `bridge/devices`. */
  describeDevice(): object {
    const { model, description, exposes, batteryPowered } = this.model;
    const { name, firmware = '1.0.0' } = this.options;
    return {
      friendly_name: name,
      type: batteryPowered ? 'EndDevice' : 'Router',
      power_source: batteryPowered ? 'Battery' : 'Mains (single phase)',
      supported: true,
      disabled: false,
      interview_state: 'SUCCESSFUL',
      software_build_id: firmware ?? undefined,
      definition: { vendor: 'Simulated', model, description, exposes },
    };
  }
}
