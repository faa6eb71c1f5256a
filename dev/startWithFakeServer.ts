import { startFakeServer } from './fakeServer';
import { DEV_HOST, DEV_PORTS } from './ports';
import { runDevelopment } from './stack/runDevelopment';

void runDevelopment(async (smtpUrl) => {
  const server = await startFakeServer({ host: DEV_HOST, port: DEV_PORTS.server, smtpUrl });
  return { url: `http://127.0.0.1:${server.port}`, stop: () => server.close() };
});
