import type { ApiClient } from '../api/client';
import type { ChangedResource, NewPushMessage, Notification, PushMessage } from '../api/schema';
import type { DeviceToken } from './SystemNotifications';

/** Identifies a notification and the record that it is about. */
export type AlertTarget = Pick<Notification, 'id' | 'type' | 'resourceId'>;

export type Alert = AlertTarget & Pick<Notification, 'title' | 'body'>;

export type StreamStatus = 'closed' | 'connecting' | 'live';

export type PushEvent =
  /** Notifications that this device has not shown, oldest first. A backlog is one event. */
  | { type: 'alerts'; alerts: Alert[] }
  | { type: 'changed'; resource: ChangedResource }
  /** Changes may have gone unreported, so every local copy is stale. */
  | { type: 'stale' }
  | { type: 'statusChanged' }
  /** The server has ended the auth session. */
  | { type: 'unauthorized' };

/** The sign-in that a gateway or a background catch-up serves. */
export interface PushContext {
  client: ApiClient;
  connection: { id: string; userId: number };
  language: string;
}

export interface GatewayContext extends PushContext {
  token: string;
  /** The store's HTTP URL, as `Transport.resolveUrl` returns it. */
  storeUrl: string;
}

/** Every notification of one sign-in passes through it. `connect` and each `on…` return their cleanup. */
export interface PushGateway {
  /** Lets the store's relay reach this device. */
  register: (token: DeviceToken) => Promise<void>;
  /** Sends a message to customers. A retry with the same `id` sends nothing more. */
  send: (message: NewPushMessage) => Promise<PushMessage>;
  onReceive: (handler: (event: PushEvent) => void) => () => void;
  /** Reports each tapped system notification once, including one that was tapped before the call. */
  onTap: (handler: (target: AlertTarget) => void) => () => void;
  /** Keeps the stream open. Alerts are raised only until the cleanup is called. */
  connect: () => () => void;
  getStatus: () => StreamStatus;
}
