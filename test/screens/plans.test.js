import { termsOfProposal } from '../../common/moves.js';
import { onePage } from './support/apiStandIn';
import { createMarketplace, LAWYER, SLOTS } from './support/marketplace';
import { renderApp, sees, tap } from './support/renderApp';

test('a lawyer clears a conflict check, then proposes another time', async () => {
  const { user, routes, appointments, book } = createMarketplace(LAWYER);
  book({ ...SLOTS[0], conflictCheck: 'pending', otherParties: ['Victor Hale'], summary: null });
  const [appointment] = appointments;
  const offer = termsOfProposal(appointment, { ...SLOTS[1], by: 'lawyer' }, Date.now());
  const changing = (changesFor) => (request) => {
    Object.assign(appointment, changesFor(request.body));
    return routes['GET /appointments/:id'](request);
  };
  await renderApp({
    user,
    routes: {
      ...routes,
      'GET /appointments/:id/conflict-matches': () => ({ ...onePage([]), total: 0 }),
      'GET /appointments/:id/slots': () => onePage([offer]),
      'POST /appointments/:id/clear': changing(() => ({
        conflictCheck: 'cleared',
        summary: 'A deposit.',
      })),
      'POST /appointments/:id/propose-move': changing(({ startAt }) => ({
        proposal: { ...offer, startAt, by: 'lawyer', answerBy: appointment.respondBy },
      })),
    },
  });
  await tap('Appointments', 'tab');
  await tap(/Test Client/, 'link');
  await sees('No matches');
  await tap('No conflict');
  await tap('Clear and read');
  await sees('A deposit.');

  await tap('Propose a new time');
  await tap('10:00 AM', 'radio');
  await sees(/The \$200 hold carries over/);
  await tap('Send proposal');
  await sees('Withdraw proposal');
  expect(appointment.proposal.startAt).toBe(SLOTS[1].startAt);
});
