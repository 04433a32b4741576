import { screen } from '@testing-library/react-native';
import { onePage } from './support/apiStandIn';
import { createMarketplace, LAWYER } from './support/marketplace';
import { fill, renderApp, sees, tap } from './support/renderApp';

const AUTHORITY = {
  id: 'marlow',
  kind: 'case',
  title: 'Marlow v. Tenbrook Mills',
  citation: '610 U.S. 118',
  court: null,
  jurisdiction: 'US',
  date: '1984-06-25',
};

test('a lawyer finds a case, reads its marked passage and sees what cites it', async () => {
  const { user, routes } = createMarketplace(LAWYER);
  const result = { ...AUTHORITY, start: 11, end: 31, excerpt: ['The ', 'deposit', ' is owed.'] };
  await renderApp({
    user,
    routes: {
      ...routes,
      'GET /library': () => ({ count: 2, jurisdictions: ['US'] }),
      'POST /library/search/query': ({ body }) => onePage(body.q === 'deposit' ? [result] : []),
      'GET /library/:id': () => ({
        ...AUTHORITY,
        text: 'We affirm.\nThe deposit is owed.',
        citesCount: 0,
        citedByCount: 1,
      }),
      'GET /library/:id/cited-by': () =>
        onePage([{ ...AUTHORITY, id: 'orr', title: 'Orr v. Lake' }]),
    },
  });
  await tap('Library', 'link');
  await sees('Search 2 authorities');
  await fill({ 'Search the library': 'deposit' });
  await tap(/Marlow/, 'link');
  await sees('We affirm.');
  expect(screen.getByTestId('marked')).toHaveTextContent('The deposit is owed.');
  await tap('Cited by 1', 'tab');
  await sees('Orr v. Lake');
});
