import { once } from 'node:events';
import { join } from 'node:path';
import { seedDemo } from '../demo/seedDemo';
import { TEST_LOGINS } from '../demo/testLogins';
import { DEV_PORTS } from '../ports';
import { REPOSITORY_ROOT, spawnExpo } from './expoCli';
import type { Service } from './listen';
import { startMailbox } from './mailbox';
import { startPrintService } from './printService';

function printAddresses(serverUrl: string, mailboxUrl: string): void {
  const logins = Object.values(TEST_LOGINS).map(({ email }) => email);
  console.log(`
  Phone     scan the QR code below with Expo Go, on the same network
  Preview   http://localhost:${DEV_PORTS.preview}
  Server    ${serverUrl}
  Mailbox   ${mailboxUrl}
  Logins    ${logins.join(', ')}
  Password  ${TEST_LOGINS.owner.password}
`);
}

/** Resolves when either bundler exits or the process is told to stop. */
async function runBundlers(): Promise<void> {
  const bundlers = [
    spawnExpo(['start', '--port', String(DEV_PORTS.preview), '--localhost'], {
      cwd: join(REPOSITORY_ROOT, 'dev'),
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
    spawnExpo(['start', '--port', String(DEV_PORTS.metro), '--go'], {
      cwd: REPOSITORY_ROOT,
      stdio: 'inherit',
    }),
  ];
  await Promise.race([
    ...bundlers.map((bundler) => once(bundler, 'exit')),
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  for (const bundler of bundlers) bundler.kill();
}

/** Runs the app against the backend that `startBackend` starts, until the developer stops it. */
export async function runDevelopment(startBackend: (smtpUrl: string) => Promise<Service>): Promise<void> {
  const services: Service[] = [];
  try {
    const mailbox = await startMailbox(DEV_PORTS);
    services.push(mailbox);
    const backend = await startBackend(mailbox.smtpUrl);
    services.push(backend);
    services.push(await startPrintService(DEV_PORTS.printService));
    await seedDemo({ serverUrl: backend.url, mailboxUrl: mailbox.url });
    printAddresses(backend.url, mailbox.url);
    await runBundlers();
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  } finally {
    await Promise.all(services.map((service) => service.stop()));
  }
}
