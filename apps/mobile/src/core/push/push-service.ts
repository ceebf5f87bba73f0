import { deviceSchema, endpoints } from '@cargo-ride/contract';
import { Platform } from 'react-native';
import { request } from '../api/request';
import type { Notice } from '../device/notice';

/** What the app needs of a push vendor. */
export interface PushService {
  /** Tells the server the token that a vendor gave this phone. */
  register(token: string): Promise<void>;
  /** Returns a function that stops listening. */
  onMessage(handler: (message: Notice) => void): () => void;
}

interface LocalPushService extends PushService {
  /** In memory, since the system's log must hold no tokens. */
  tokenLog: string[];
  emit(message: Notice): void;
}

const handlers = new Set<(message: Notice) => void>();

/** The version with no vendor: it delivers only what `emit` is given. */
export const pushService: LocalPushService = {
  tokenLog: [],
  async register(token) {
    pushService.tokenLog.push(token);
    await request(endpoints.registerDevice, {
      body: deviceSchema.parse({ pushToken: token, platform: Platform.OS }),
    });
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  emit: message => handlers.forEach(handler => handler(message)),
};
