import type { Alert } from '@tla/core';

/** Alerts that arrive unasked. No vendor stands behind it yet. */
export interface PushChannel {
  register(): Promise<void>;
  /** Returns the function that stops the messages. */
  onMessage(handler: (alert: Alert) => void): () => void;
}

export interface ScriptedAlert {
  afterMs: number;
  alert: Alert;
}

/** Plays its script from the moment of registering, which never fails. */
export function localPushChannel(script: readonly ScriptedAlert[]): PushChannel {
  const handlers = new Set<(alert: Alert) => void>();
  return {
    async register() {
      for (const { afterMs, alert } of script) {
        setTimeout(() => handlers.forEach((handler) => handler(alert)), afterMs);
      }
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
