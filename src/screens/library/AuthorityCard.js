import { ListCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Marked } from '../../components/PassageReader';
import { Hint, Text } from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { passageAddress } from '../../utils/passageAddress';

export function AuthorityDetails({ authority: { kind, citation, court, jurisdiction, date } }) {
  const origin = court ?? `${kind === 'case' ? 'Case' : 'Statute'} · ${jurisdiction}`;
  return (
    <Column gap="none">
      <Text variant="label" selectable>
        {citation}
      </Text>
      <Hint>{date ? `${origin} · ${formatDate(date, 'UTC')}` : origin}</Hint>
    </Column>
  );
}

/** A search result opens at its passage, and any other authority at its start. */
export function AuthorityCard({ authority }) {
  const { id, title, excerpt, start, end } = authority;
  const hasMatch = excerpt?.length > 1;
  return (
    <ListCard to={hasMatch ? passageAddress({ authorityId: id, start, end }) : `/library/${id}`}>
      <Column gap="xs">
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        <AuthorityDetails authority={authority} />
      </Column>
      {excerpt && (
        <Text variant="small">
          {excerpt.map((run, index) => (index % 2 ? <Marked key={index}>{run}</Marked> : run))}
        </Text>
      )}
    </ListCard>
  );
}
