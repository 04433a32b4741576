import folder from '@iconify-icons/mdi/folder-open-outline';
import uploadIcon from '@iconify-icons/mdi/tray-arrow-up';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Hint } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { documentPath, useDocuments, useDocumentUpload } from '../../hooks/useDocuments';
import { showToast } from '../../utils/toast';
import { DeleteDocumentButton } from './DeleteDocumentButton';
import { DocumentSummary } from './DocumentSummary';

function DocumentCard({ document }) {
  return (
    <ListCard>
      <Row>
        <Touchable to={documentPath(document.id)} style={styles.link}>
          <DocumentSummary document={document}>
            {document.notices.length > 0 && <Badge label="See reading notes" tone="warning" />}
          </DocumentSummary>
        </Touchable>
        <DeleteDocumentButton document={document} tone="secondary" />
      </Row>
    </ListCard>
  );
}

const progressLabel = ({ progress }) =>
  progress < 1 ? `Uploading: ${Math.round(100 * progress)}%` : 'Reading the text';

function UploadBar() {
  const { choose, sending, isBusy, error } = useDocumentUpload(() => showToast('Document added'));
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        label={sending ? progressLabel(sending) : 'Upload a document'}
        icon={uploadIcon}
        needsNetwork
        isBusy={isBusy}
        onPress={choose}
      />
      <Hint center numberOfLines={2}>
        {sending?.name ?? 'PDF or Word (DOCX), up to 10 MB'}
      </Hint>
    </>
  );
}

export function DocumentsScreen() {
  return (
    <Screen title="Documents" scrolls={false} footer={<UploadBar />}>
      <PagedList
        query={useDocuments()}
        renderItem={(document) => <DocumentCard document={document} />}
        empty={{
          icon: folder,
          title: 'No documents yet',
          hint: 'Upload a contract or brief to search and review it. Drafts that you save appear here too.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
