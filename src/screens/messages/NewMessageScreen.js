import messageText from '@iconify-icons/mdi/message-text-outline';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Person } from '../../components/Person';
import { QueryPlaceholder, QueryView, usableData } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Hint, Text } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { useConversationWith } from '../../hooks/useConversations';
import { useLawyer } from '../../hooks/useLawyers';
import { useUnsentMessages } from '../../stores/outboxStore';
import { Bubble } from './Bubble';
import { MessageComposer } from './MessageComposer';

function Request({ lawyerId }) {
  const profile = useLawyer(lawyerId);
  const [unsent] = useUnsentMessages(lawyerId);
  return (
    <Screen
      title="New message"
      footer={usableData(profile) && !unsent && <MessageComposer personId={lawyerId} />}
    >
      <QueryView query={profile}>
        {({ displayName, photoUrl, practiceAreas }) => (
          <Card>
            <Person name={displayName} photoUrl={photoUrl}>
              <Hint>{practiceAreas.join(', ')}</Hint>
            </Person>
            <Text>
              Your first message is a request. Once the lawyer accepts it, you can write more and
              attach files.
            </Text>
            <Hint>
              Say briefly what you need. Writing does not make them your lawyer, so keep the
              sensitive details for later.
            </Hint>
          </Card>
        )}
      </QueryView>
      {unsent && <Bubble message={unsent} isMine />}
    </Screen>
  );
}

/** Leads to the conversation with person `id`. A client who has none can ask for one. */
export function NewMessageScreen({ id }) {
  const { role } = useUser();
  const navigation = useNavigation();
  const { lookup, conversation } = useConversationWith(id);
  const foundId = useIsFocused() && conversation?.id;

  useEffect(() => {
    // In place of this screen, so that Back does not return here.
    if (foundId) navigation.popTo('messages/:id', { id: foundId });
  }, [foundId, navigation]);

  if (role === 'client' && lookup.isFetched && !conversation) return <Request lawyerId={id} />;
  return (
    <Screen title="Messages">
      {lookup.data && !conversation ? (
        <EmptyState
          icon={messageText}
          title="No conversation yet"
          hint="It opens when the client writes to you, or once their booking is through."
        />
      ) : (
        <QueryPlaceholder query={lookup} />
      )}
    </Screen>
  );
}
