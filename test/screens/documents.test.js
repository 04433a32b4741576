import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { DraftActions } from '../../src/screens/assistant/DraftActions';
import { api } from '../../src/services/api';
import { inMemoryApi } from './support/apiStandIn';
import { sees, tap } from './support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a phone copies, shares, prints and saves a draft', async () => {
  const formats = [];
  api.defaults.adapter = inMemoryApi({
    'POST /documents/export': ({ body }) => formats.push(body.format),
    'POST /documents/drafts': ({ body }) => ({ id: 'saved', ...body }),
  });
  render(<DraftActions name="Demand" text="Pay by Friday." />, { wrapper: NavigationContainer });

  await tap('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('Pay by Friday.');
  await tap('Export');
  await tap('Word (DOCX)');
  expect(shareAsync.mock.calls[0][0]).toMatch(/Demand\.docx$/);
  await tap('Export');
  await tap('Print');
  expect(printAsync.mock.calls[0][0].uri).toMatch(/Demand\.pdf$/);
  expect(formats).toEqual(['docx', 'pdf']);
  await tap('Save to Documents');
  await sees('Open saved draft');
});
