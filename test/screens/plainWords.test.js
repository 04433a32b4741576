import { onePage } from './support/apiStandIn';
import { CLIENT, createMarketplace, LAWYER_PROFILE } from './support/marketplace';
import { fill, renderApp, sees, tap } from './support/renderApp';

test('a problem in plain words lists lawyers in its area, and one tap changes the area', async () => {
  const { user, routes } = createMarketplace(CLIENT);
  await renderApp({
    user,
    routes: {
      ...routes,
      'POST /practice-areas/suggest': () => onePage(['Landlord and Tenant', 'Litigation']),
      'POST /lawyers/query': ({ body: { area = 'General' } }) =>
        onePage([{ ...LAWYER_PROFILE, displayName: `${area} Counsel` }]),
    },
  });
  await fill({ 'Search lawyers': 'my landlord kept my deposit' });
  await sees('Landlord and Tenant Counsel');
  await tap('Litigation');
  await sees('Litigation Counsel');
});
