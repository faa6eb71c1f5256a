import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';

/** The mailbox refuses every recipient at this domain. */
export const REFUSED_DOMAIN = 'refused.test';

export interface Mailbox {
  smtpUrl: string;
  /** Removes and returns the oldest message to `email`, waiting for one if necessary. */
  takeMessage(email: string): Promise<string>;
  takeCode(email: string): Promise<string>;
  close(): Promise<void>;
}

export async function startMailbox(): Promise<Mailbox> {
  const messages: { email: string | undefined; content: string }[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith(REFUSED_DOMAIN) ? new Error('Recipient refused') : null),
    onData(stream, session, callback) {
      text(stream).then((content) => {
        // Joins the lines that quoted-printable encoding wrapped.
        messages.push({
          email: session.envelope.rcptTo[0]?.address,
          content: content.replaceAll('=\r\n', ''),
        });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  async function takeMessage(email: string): Promise<string> {
    const findIndex = (): number => messages.findIndex((message) => message.email === email);
    await vi.waitUntil(() => findIndex() !== -1, { timeout: 15_000, interval: 10 });
    return messages.splice(findIndex(), 1)[0]!.content;
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    takeMessage,
    takeCode: async (email) => /^\d{6}$/m.exec(await takeMessage(email))![0],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
