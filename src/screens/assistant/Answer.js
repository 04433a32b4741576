import alert from '@iconify-icons/mdi/alert-outline';
import refresh from '@iconify-icons/mdi/refresh';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Hint, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { ask, isBeingWritten, useGrowingText } from '../../hooks/useAssistant';
import { useColors } from '../../styles/theme';
import { AnswerBasis } from './AnswerBasis';
import { AnswerText } from './AnswerText';
import { DraftTools } from './DraftTools';

const ENDINGS = {
  cut_off: { tone: 'warning', message: "This was cut off at the model's length limit." },
  stopped: { message: 'You stopped this answer. It did not use a turn.' },
};

function Failure({ question }) {
  const retry = useAction(() => {
    const { sessionId, mode, content, draft, attachmentId } = question;
    const asked = draft ? { draft } : { text: content };
    return ask(sessionId, { mode, documentId: attachmentId, ...asked });
  });
  return (
    <Banner tone="error" title="Assistant unavailable, retry" message="This did not use a turn.">
      {question && (
        <Button
          kind="plain"
          label="Retry"
          icon={refresh}
          needsNetwork
          isBusy={retry.isBusy}
          onPress={retry.run}
        />
      )}
    </Banner>
  );
}

function Writing({ turn }) {
  const text = useGrowingText(turn);
  return (
    <>
      {text !== '' && <Text>{text}</Text>}
      <Row role="status">
        <ActivityIndicator color={useColors().outline} aria-hidden />
        <Hint>{text ? 'Writing. Citations are checked at the end.' : 'Reading and thinking'}</Hint>
      </Row>
    </>
  );
}

function Finished({ turn, session, isCurrentDraft }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isDraft = turn.mode === 'draft';
  if (isDraft && !isCurrentDraft && turn.status !== 'stopped' && !isUnfolded)
    return <Button kind="plain" label="Show earlier version" onPress={() => setIsUnfolded(true)} />;
  return (
    <>
      <AnswerText turn={turn} />
      {turn.status in ENDINGS && <Banner {...ENDINGS[turn.status]} />}
      <AnswerBasis turn={turn} />
      {isDraft && turn.content !== '' && (
        <DraftTools turn={turn} session={session} isCurrent={isCurrentDraft} />
      )}
    </>
  );
}

export function Answer({ turn, question, ...props }) {
  if (turn.status === 'failed') return <Failure question={question} />;
  return (
    <Card role="article" aria-label="Answer">
      <Row gap="xs">
        <Icon icon={alert} size={16} tone="warning" />
        <Text variant="label" tone="warning">
          AI output; verify before relying.
        </Text>
      </Row>
      {isBeingWritten(turn) ? <Writing turn={turn} /> : <Finished turn={turn} {...props} />}
    </Card>
  );
}
