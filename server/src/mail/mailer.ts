import nodemailer from 'nodemailer';
import type { Logger } from 'pino';

/** An invitation waits for its mail, and the app gives up on a request after 15 s. */
const SMTP_TIMEOUT_MS = 5000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves to whether the SMTP server accepted the mail. Logs a failure and never rejects. */
  sendMail(mail: Mail): Promise<boolean>;
  /** Waits for the mail that is still being sent. */
  close(): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string, logger: Logger): Mailer {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
  const pendingDeliveries = new Set<Promise<boolean>>();

  async function deliverMail(mail: Mail): Promise<boolean> {
    try {
      await transport.sendMail(mail);
      return true;
    } catch (error) {
      logger.error({ err: error }, 'Mail delivery failed');
      return false;
    }
  }

  return {
    sendMail(mail) {
      const delivery = deliverMail(mail).finally(() => pendingDeliveries.delete(delivery));
      pendingDeliveries.add(delivery);
      return delivery;
    },
    async close() {
      await Promise.all(pendingDeliveries);
      transport.close();
    },
  };
}
