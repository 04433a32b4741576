import { useState } from 'react';
import { usableData } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ask, isBeingWritten, useAssistantSession, useTurns } from '../../hooks/useAssistant';
import { AttachedDocument, reviewTurn } from './AttachedDocument';
import { QuestionBox } from './QuestionBox';
import { SessionActions } from './SessionActions';
import { Transcript } from './Transcript';

function NextQuestion({ session: { id, mode, documentId }, answerUnderWay }) {
  const [chosenId, setChosenId] = useState(null);
  const attachedId = chosenId ?? documentId;
  const isReview = mode === 'review';
  return (
    <>
      {isReview && <AttachedDocument id={attachedId} onChange={setChosenId} />}
      <QuestionBox
        key={attachedId}
        mode={mode}
        draftKey={id}
        answerUnderWay={answerUnderWay}
        onAsk={(text) => ask(id, isReview ? reviewTurn(text, attachedId) : { text })}
      />
    </>
  );
}

export function SessionScreen({ id }) {
  const session = usableData(useAssistantSession(id));
  const turns = useTurns(id);
  return (
    <Screen
      title={session?.title ?? 'Session'}
      scrolls={false}
      actions={session && <SessionActions session={session} />}
      footer={
        session && (
          <NextQuestion session={session} answerUnderWay={turns.items.find(isBeingWritten)} />
        )
      }
    >
      <Transcript session={session} query={turns} />
    </Screen>
  );
}
