import { findOrCreateUser } from '../backend/queries/accounts/users.js';
import { makeModerator } from '../backend/services/accounts/accountService.js';
import { withDevContext } from './context.js';
import { seedCommunity } from './demo/community.js';
import { seedConflictCheck } from './demo/conflicts.js';
import { seedDirectory } from './demo/directory.js';
import { seedDispute } from './demo/dispute.js';
import { seedDocuments } from './demo/documents.js';
import { seedLibrary } from './demo/library.js';
import { seedMessages } from './demo/messages.js';
import { DEMO_CLIENTS, DEMO_LAWYERS, demoEmail } from './demo/people.js';
import { MODERATOR_EMAIL } from './environment.js';
import { createClock } from './standIns/clock.js';
import { createPaymentService } from './standIns/paymentService.js';

// Demo data goes through the real services, on a clock that can be set back to make a history.
async function seed(context) {
  const account = (email) => findOrCreateUser(context.db, email, context.clock.now());
  if ((await account(demoEmail(DEMO_LAWYERS.at(-1)))).role) {
    console.log('The demo data is already there.');
    return;
  }
  await makeModerator(context, MODERATOR_EMAIL);
  const moderator = await account(MODERATOR_EMAIL);
  const { lawyers, clients } = await seedDirectory(context, moderator);
  await seedDispute(context, lawyers[0], clients.at(-1));
  await seedMessages(context, { lawyers, clients });
  await seedConflictCheck(context, { lawyers, clients });
  await seedCommunity(context, { moderator, lawyers, clients });
  await seedDocuments(context, lawyers[0]);
  await seedLibrary(context);
  console.log(`Added ${lawyers.length} fictional lawyers and ${clients.length} clients.`);
}

await withDevContext(seed, { clock: createClock(new Date()), payments: createPaymentService() });
console.log(
  `Sign in as ${demoEmail(DEMO_CLIENTS[0])} (a client) or ${demoEmail(DEMO_LAWYERS[0])} (a lawyer).`,
);
