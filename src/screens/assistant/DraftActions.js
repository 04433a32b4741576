import check from '@iconify-icons/mdi/check';
import contentCopy from '@iconify-icons/mdi/content-copy';
import contentSave from '@iconify-icons/mdi/content-save-outline';
import exportIcon from '@iconify-icons/mdi/export-variant';
import textFile from '@iconify-icons/mdi/file-document-outline';
import pdfFile from '@iconify-icons/mdi/file-pdf-box';
import wordFile from '@iconify-icons/mdi/file-word-outline';
import printer from '@iconify-icons/mdi/printer-outline';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { documentPath, exportDraft, printDraft, saveAsDocument } from '../../hooks/useDocuments';

const FORMATS = [
  { format: 'pdf', label: 'PDF', icon: pdfFile },
  { format: 'docx', label: 'Word (DOCX)', icon: wordFile },
  { format: 'txt', label: 'Plain text', icon: textFile },
];

function ExportChoice({ perform, ...button }) {
  const { run, isBusy, error } = useAction(perform, { showsOwnError: true });
  return (
    <>
      <Button kind="secondary" needsNetwork isBusy={isBusy} onPress={run} {...button} />
      <ErrorBanner error={error} />
    </>
  );
}

function ExportSheet({ draft, onClose }) {
  return (
    <Sheet title="Export as" onClose={onClose}>
      {FORMATS.map(({ format, ...button }) => (
        <ExportChoice
          key={format}
          perform={() => exportDraft(draft, format).then(onClose)}
          {...button}
        />
      ))}
      {printDraft && (
        <ExportChoice
          label="Print"
          icon={printer}
          perform={() => printDraft(draft).then(onClose)}
        />
      )}
    </Sheet>
  );
}

function SaveButton({ draft }) {
  const [saved, setSaved] = useState(null);
  const { run, isBusy } = useAction(
    async () => setSaved({ id: (await saveAsDocument(draft)).id, text: draft.text }),
    { done: 'Saved to Documents' },
  );
  const button =
    saved?.text === draft.text
      ? { label: 'Open saved draft', icon: check, to: documentPath(saved.id) }
      : { label: 'Save to Documents', icon: contentSave, needsNetwork: true, isBusy, onPress: run };
  return <Button kind="secondary" {...button} />;
}

/** Copy, export and print a draft, and save it unless it `isSaved`. `children` are more buttons. */
export function DraftActions({ name, text, isSaved = false, children }) {
  const [isExporting, setIsExporting] = useState(false);
  const copy = useAction(() => setStringAsync(text), { done: 'Copied' });
  return (
    <Row wrap>
      {children}
      <Button kind="secondary" label="Copy" icon={contentCopy} onPress={copy.run} />
      <Button
        kind="secondary"
        label="Export"
        icon={exportIcon}
        onPress={() => setIsExporting(true)}
      />
      {!isSaved && <SaveButton draft={{ name, text }} />}
      {isExporting && <ExportSheet draft={{ name, text }} onClose={() => setIsExporting(false)} />}
    </Row>
  );
}
