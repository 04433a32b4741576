import { onePage } from './support/apiStandIn';
import { createMarketplace, LAWYER } from './support/marketplace';
import { fill, renderApp, sees, tap } from './support/renderApp';

test('a lawyer checks a pasted citation and reads why it is flagged', async () => {
  const { user, routes } = createMarketplace(LAWYER);
  const item = {
    text: '9 F.4th 1',
    start: 4,
    end: 13,
    status: 'not_found',
    reason: 'Look it up elsewhere.',
    authority: null,
    quotations: [],
    unchecked: [],
  };
  await renderApp({
    user,
    routes: { ...routes, 'POST /library/cite-check': () => onePage([item]) },
  });
  await tap(/^Cite check/, 'link');
  await fill({ 'Text to check': 'See 9 F.4th 1.' });
  await tap('Check citations');
  await sees('Not in this library: 1');
  await tap(/9 F\.4th 1/, 'link');
  await sees('Look it up elsewhere.');
});
