import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useStartSession } from '../../hooks/useAssistant';
import { useDocument } from '../../hooks/useDocuments';
import { AttachedDocument, reviewTurn } from './AttachedDocument';
import { QuestionBox } from './QuestionBox';
import { MODES } from './modes';

export function NewReviewScreen({ documentId }) {
  const navigation = useNavigation();
  const start = useStartSession('review');
  const notices = useDocument(documentId).data?.notices ?? [];
  const { label, icon, hint } = MODES.review;
  const footer = (
    <>
      <AttachedDocument
        id={documentId}
        onChange={(id) => navigation.setParams({ documentId: id })}
      />
      <QuestionBox
        key={documentId}
        mode="review"
        draftKey="review"
        onAsk={(text) => start(reviewTurn(text, documentId))}
      />
    </>
  );
  return (
    <Screen title={label} footer={footer}>
      {notices.map((notice) => (
        <Banner key={notice} tone="warning" message={notice} />
      ))}
      <EmptyState icon={icon} title="Question a document" hint={hint} />
    </Screen>
  );
}
