import file from '@iconify-icons/mdi/file-document-outline';
import paperclip from '@iconify-icons/mdi/paperclip';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { MenuItem } from '../../components/Menu';
import { MoreButton } from '../../components/PagedList';
import { QueryView, usableData } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import {
  documentPath,
  useDocument,
  useDocuments,
  useDocumentUpload,
} from '../../hooks/useDocuments';
import { formatAgo } from '../../utils/dates';
import { UploadButton } from '../documents/UploadButton';

export function reviewTurn(text, documentId) {
  if (!documentId) throw new Error('Attach a document first.');
  return { text, documentId };
}

function DocumentChooser({ onChoose, onClose }) {
  const documents = useDocuments();
  const upload = useDocumentUpload(onChoose);
  return (
    <Sheet title="Attach a document" onClose={onClose}>
      <UploadButton upload={upload} />
      <QueryView query={documents}>
        {() => (
          <Column gap="none">
            {documents.items.map((document) => (
              <MenuItem
                key={document.id}
                icon={file}
                label={document.name}
                hint={`Added ${formatAgo(document.createdAt)}`}
                onPress={() => onChoose(document)}
              />
            ))}
            <MoreButton query={documents} />
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}

/** The document that questions are about, and the way to upload or choose another. */
export function AttachedDocument({ id, onChange }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const document = usableData(useDocument(id));
  const open = () => setIsChoosing(true);
  const close = () => setIsChoosing(false);

  function attach(chosen) {
    close();
    onChange(chosen.id);
  }

  return (
    <>
      {document ? (
        <Row spread gap="md">
          <Chip icon={file} label={document.name} to={documentPath(id)} style={styles.name} />
          <Button kind="plain" label="Change" aria-label="Change document" onPress={open} />
        </Row>
      ) : (
        <Button kind="secondary" label="Attach a document" icon={paperclip} onPress={open} />
      )}
      {isChoosing && <DocumentChooser onChoose={attach} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
