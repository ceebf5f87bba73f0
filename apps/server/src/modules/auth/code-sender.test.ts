import { expect, test } from 'vitest';
import { startSmsWebhook } from '../../testing/sms-webhook';
import { webhookCodeSender } from './code-sender';

const message = { phone: '+37061234567', text: '271828 yra jūsų kodas.' };

test("the message is POSTed as JSON, with the URL's credentials", async () => {
  const { url, received } = await startSmsWebhook();
  await webhookCodeSender(url.replace('//', '//cargo:secret@')).send(message);
  expect(received).toEqual([
    { body: message, authorization: `Basic ${btoa('cargo:secret')}` },
  ]);
});

test.each([307, 400, 500])(
  'the answer %i is a failure, and nothing is sent twice',
  async status => {
    const { url, received, answer } = await startSmsWebhook();
    answer.mockResolvedValueOnce(status);
    await expect(webhookCodeSender(url).send(message)).rejects.toThrow(
      String(status),
    );
    expect(received).toHaveLength(1);
  },
);
