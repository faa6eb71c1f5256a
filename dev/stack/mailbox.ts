import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback, startHttpService, type Service } from './listen';
import { waitUntil } from './waitUntil';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

interface Mailbox extends Service {
  smtpUrl: string;
}

function formatMail({ to, subject, text }: Mail): string {
  return `To: ${to}\nSubject: ${subject}\n\n${text}`;
}

/** Accepts all mail by SMTP, and shows it newest first: as text at `url`, and as JSON at `url`/messages. */
export async function startMailbox(
  ports: { smtp: number; mailbox: number } = { smtp: 0, mailbox: 0 },
): Promise<Mailbox> {
  const messages: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) messages.unshift({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  const smtpPort = await listenOnLoopback(smtpServer.server, ports.smtp);
  const viewer = await startHttpService(
    express()
      .get(
        '/',
        (_request, response) =>
          void response
            .type('text')
            .send(messages.map(formatMail).join(`\n${'─'.repeat(60)}\n`) || 'No mail yet.'),
      )
      .get('/messages', (_request, response) => void response.json(messages)),
    ports.mailbox,
  );
  return {
    url: viewer.url,
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    async stop() {
      await viewer.stop();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}

/** The mail to `email`, newest first. */
export async function listMail(mailboxUrl: string, email: string): Promise<Mail[]> {
  const messages = (await (await fetch(`${mailboxUrl}/messages`)).json()) as Mail[];
  return messages.filter(({ to }) => to === email);
}

/** Waits for a mail to `email` whose subject matches, and returns the six-digit code of the newest one. */
export function waitForMailedCode(
  mailboxUrl: string,
  email: string,
  subjectPattern: RegExp,
): Promise<string> {
  return waitUntil(`a code is mailed to ${email}`, async () => {
    const mail = (await listMail(mailboxUrl, email)).find(({ subject }) => subjectPattern.test(subject));
    return mail?.text.match(/\b\d{6}\b/)?.[0];
  });
}
