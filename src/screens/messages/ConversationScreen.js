import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { QueryPlaceholder, usableData } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Hint } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { answerRequest, setBlocked, useConversation } from '../../hooks/useConversations';
import { askToConfirm } from '../../stores/confirmStore';
import { ConversationMenu } from './ConversationMenu';
import { MessageComposer } from './MessageComposer';
import { Thread } from './Thread';
import { closedNote } from './wording';

function RequestAnswers({ conversation }) {
  const { name } = conversation.other;
  const accept = useAction(() => answerRequest(conversation, 'accept'));
  const confirmDecline = () =>
    askToConfirm({
      title: 'Decline this request?',
      message: `${name} will be told, and cannot write to you again unless they book a consultation.`,
      confirmLabel: 'Decline request',
      isDanger: true,
      onConfirm: () => answerRequest(conversation, 'decline'),
    });
  return (
    <>
      <Hint>{`${name} cannot write more until you accept or reply.`}</Hint>
      <Row wrap>
        <Button grow kind="caution" label="Decline" needsNetwork onPress={confirmDecline} />
        <Button grow label="Accept" needsNetwork isBusy={accept.isBusy} onPress={accept.run} />
      </Row>
    </>
  );
}

function Footer({ conversation }) {
  const { id, state, other, closedBecause } = conversation;
  const { role } = useUser();
  const unblock = useAction(() => setBlocked(conversation, false));

  if (state === 'closed') {
    return (
      <Banner message={closedNote(conversation, role)}>
        {closedBecause === 'you_blocked' && (
          <Button
            kind="plain"
            label="Unblock"
            needsNetwork
            isBusy={unblock.isBusy}
            onPress={unblock.run}
          />
        )}
      </Banner>
    );
  }
  if (state === 'request' && role === 'client') {
    return (
      <Banner title="Request sent" message={`You can write again once ${other.name} accepts.`} />
    );
  }
  return (
    <>
      {state === 'request' && <RequestAnswers conversation={conversation} />}
      <MessageComposer personId={other.id} conversationId={id} />
    </>
  );
}

export function ConversationScreen({ id }) {
  const query = useConversation(id);
  const conversation = usableData(query);
  return (
    <Screen
      title={conversation?.other.name ?? 'Conversation'}
      scrolls={false}
      actions={conversation && <ConversationMenu conversation={conversation} />}
      footer={conversation && <Footer conversation={conversation} />}
    >
      {conversation ? <Thread conversation={conversation} /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}
