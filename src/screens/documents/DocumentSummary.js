import draftFile from '@iconify-icons/mdi/file-document-edit-outline';
import pdfFile from '@iconify-icons/mdi/file-pdf-box';
import wordFile from '@iconify-icons/mdi/file-word-outline';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Hint, Text } from '../../components/Text';
import { formatAgo } from '../../utils/dates';

const KINDS = {
  pdf: { icon: pdfFile, label: 'PDF' },
  docx: { icon: wordFile, label: 'Word' },
  draft: { icon: draftFile, label: 'Draft' },
};

export function DocumentSummary({ document, children }) {
  const { icon, label } = KINDS[document.format ?? document.kind];
  const when =
    document.kind === 'draft'
      ? `saved ${formatAgo(document.updatedAt)}`
      : `uploaded ${formatAgo(document.createdAt)}`;
  return (
    <Row gap="md">
      <Icon icon={icon} size={32} tone="primary" />
      <Column gap="xs" grow>
        <Text variant="strong">{document.name}</Text>
        <Hint>{`${label} · ${when}`}</Hint>
        {children}
      </Column>
    </Row>
  );
}
