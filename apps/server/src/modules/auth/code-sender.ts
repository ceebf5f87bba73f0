import { randomInt } from 'node:crypto';
import axios from 'axios';

/** Makes sign-in codes and gets them to phones. */
export interface CodeSender {
  newCode(): string;
  send(message: { phone: string; text: string }): Promise<void>;
}

const webhookTimeoutMs = 8000;

/** Random codes, POSTed to the operator's SMS gateway. */
export const webhookCodeSender = (url: string): CodeSender => ({
  newCode: () => String(randomInt(1e6)).padStart(6, '0'),
  async send(message) {
    await axios.post(url, message, {
      signal: AbortSignal.timeout(webhookTimeoutMs),
      maxRedirects: 0,
      proxy: false,
    });
  },
});
