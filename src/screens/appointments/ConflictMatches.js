import accountAlert from '@iconify-icons/mdi/account-alert-outline';
import accountSearch from '@iconify-icons/mdi/account-search-outline';
import { StyleSheet } from 'react-native';
import { pluralise } from '../../../common/text.js';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/Layout';
import { MenuItem } from '../../components/Menu';
import { QueryView } from '../../components/QueryView';
import { Hint } from '../../components/Text';
import { useTimeZone } from '../../hooks/useAccount';
import { useConflictMatches } from '../../hooks/useAppointments';
import { formatDate } from '../../utils/dates';
import { dotted } from '../../utils/lists';
import { statusBadge } from './wording';

function howKnown({ knownSide, clientName, appointmentId }) {
  if (knownSide === 'other_party') return `Named as the other party by ${clientName}`;
  return appointmentId ? 'Came to you as a client' : 'Wrote to you as a client';
}

function Match({ match }) {
  const { name, side, knownName, knownSide, appointmentId, clientId } = match;
  const record = [
    formatDate(match.at, useTimeZone()),
    appointmentId && statusBadge(match).label,
    match.wasWithheld && 'Summary not read',
  ];
  const lines = [
    `${match.likeness === 'same' ? 'Same name as' : 'Similar to'} ${side === 'client' ? 'this client' : name}`,
    howKnown(match),
    dotted(...record),
  ];
  return (
    <MenuItem
      icon={side === knownSide ? accountSearch : accountAlert}
      tone={side === knownSide ? 'text' : 'warning'}
      label={knownName}
      hint={lines.join('\n')}
      to={appointmentId ? `/appointments/${appointmentId}` : `/messages/with/${clientId}`}
    />
  );
}

export function ConflictMatches({ appointment }) {
  return (
    <QueryView query={useConflictMatches(appointment.id)} isPart>
      {({ items, total }) => (
        <>
          <Banner
            tone={total > 0 ? 'warning' : 'success'}
            title={
              total > 0 ? pluralise(total, 'possible match', 'possible matches') : 'No matches'
            }
            message="This covers only your own clients on Counselhall and the parties they named. Check your firm's records too."
          />
          {total > 0 && (
            <Column gap="none" style={styles.matches}>
              {items.map((match, index) => (
                <Match key={index} match={match} />
              ))}
            </Column>
          )}
          {total > items.length && <Hint>{`The ${items.length} closest are shown.`}</Hint>}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ matches: { marginHorizontal: -12 } });
