import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import { makeModerator } from '../backend/services/accounts/accountService.js';
import { withDevContext } from './context.js';
import { addressOf, devEnvironment, MODERATOR_EMAIL, PORTS } from './environment.js';
import { startStandIns } from './standIns/index.js';

async function requireFreePorts() {
  for (const port of Object.values(PORTS)) {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening').catch(() => {
      console.error(
        `Port ${port} is in use. Free it, or set PORT to the first of four free ports.`,
      );
      process.exit(1);
    });
    await once(probe.close(), 'close');
  }
}

async function untilAnswering(url) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(300, null, { ref: false });
}

const printAddresses = () =>
  console.log(`
Counselhall is running. Press Ctrl+C to stop.

  App        ${addressOf('app')}
  API        ${addressOf('api')}/api
  Mailbox    ${addressOf('standIns')}/mail       sign-in codes arrive here
  Payments   ${addressOf('standIns')}/payments   can be set to fail
  Model      ${process.env.ASSISTANT_URL || `${addressOf('standIns')}/model      canned; can be set to fail`}
  Moderator  ${MODERATOR_EMAIL}
`);

await withDevContext((context) => makeModerator(context, MODERATOR_EMAIL));
await requireFreePorts();

// The stand-ins live in this process, so that they outlast the API's restarts.
const standIns = await startStandIns({
  httpPort: PORTS.standIns,
  smtpPort: PORTS.smtp,
  paymentsToken: devEnvironment.PAYMENTS_TOKEN,
});
standIns.model.mode = 'slow';

const { result } = concurrently(
  [
    { name: 'api', command: 'node --watch --watch-preserve-output dev/server.js' },
    {
      name: 'app',
      command: `expo start --offline --port ${PORTS.app}`,
      env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? addressOf('api') },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: 'auto' },
);

Promise.all([`${addressOf('api')}/api/health`, addressOf('app')].map(untilAnswering)).then(
  printAddresses,
);

await result.catch(() => (process.exitCode = 1));
await standIns.stop();
