import linkOff from '@iconify-icons/mdi/link-variant-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../common/text.js';
import { Column, Divider } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { PassageReader } from '../../components/PassageReader';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Heading, Hint } from '../../components/Text';
import { useAuthority, useRelatedAuthorities } from '../../hooks/useLibrary';
import { pageColumn, spacing } from '../../styles/theme';
import { AuthorityCard, AuthorityDetails } from './AuthorityCard';

const RELATIONS = {
  cites: {
    note: 'In the order cited. Only what is in this library is listed.',
    whenNone: 'It cites nothing in this library',
  },
  'cited-by': {
    note: 'Newest first, from this library only. A citing case may follow, limit or overrule it.',
    whenNone: 'Nothing in this library cites it',
  },
};

function Related({ id, relation }) {
  const related = useRelatedAuthorities(id, relation);
  const { note, whenNone } = RELATIONS[relation];
  return (
    <PagedList
      query={related}
      header={related.items.length > 0 && <Hint>{note}</Hint>}
      renderItem={(authority) => <AuthorityCard authority={authority} />}
      empty={{
        icon: linkOff,
        title: whenNone,
        hint: 'Check a full citator before relying on that.',
      }}
    />
  );
}

function Authority({ authority, start, end }) {
  const [view, setView] = useState('text');
  const views = [
    { value: 'text', label: 'Text' },
    { value: 'cites', label: `Cites ${formatCount(authority.citesCount)}` },
    { value: 'cited-by', label: `Cited by ${formatCount(authority.citedByCount)}` },
  ];
  const header = (
    <>
      <Column gap="xs">
        <Heading variant="heading" selectable>
          {authority.title}
        </Heading>
        <AuthorityDetails authority={authority} />
      </Column>
      <Divider />
    </>
  );
  return (
    <>
      <View style={styles.views}>
        <Segments label="Show" options={views} value={view} onChange={setView} />
      </View>
      <Divider />
      {view === 'text' ? (
        <PassageReader text={authority.text} {...{ start, end, header }} />
      ) : (
        <Related key={view} id={authority.id} relation={view} />
      )}
    </>
  );
}

export function AuthorityScreen({ id, start, end }) {
  const query = useAuthority(id);
  return (
    <Screen title={query.data?.title ?? 'Library'} scrolls={false}>
      <QueryView query={query}>
        {(authority) => <Authority key={start} {...{ authority, start, end }} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { ...pageColumn, paddingVertical: spacing.sm },
});
