import pencil from '@iconify-icons/mdi/pencil-outline';
import downloadIcon from '@iconify-icons/mdi/tray-arrow-down';
import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { PassageReader } from '../../components/PassageReader';
import { QueryPlaceholder, StaleNotice, usableData } from '../../components/QueryView';
import { GoBackContext, Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useAction } from '../../hooks/useAction';
import { documentPath, downloadUpload, useDocument } from '../../hooks/useDocuments';
import { makeStyles, pageColumn, spacing } from '../../styles/theme';
import { DraftActions } from '../assistant/DraftActions';
import { MODES } from '../assistant/modes';
import { DeleteDocumentButton } from './DeleteDocumentButton';
import { DocumentSummary } from './DocumentSummary';
import { PassageResults } from './PassageResults';

function Actions({ document }) {
  const download = useAction(() => downloadUpload(document));
  const edit = { kind: 'secondary', icon: pencil, to: `${documentPath(document.id)}/edit` };
  const review = (
    <Button
      label="Ask about this"
      icon={MODES.review.icon}
      to={`/assistant/review?documentId=${document.id}`}
    />
  );
  if (document.kind === 'draft') {
    return (
      <DraftActions name={document.name} text={document.text} isSaved>
        {review}
        <Button label="Edit" {...edit} />
      </DraftActions>
    );
  }
  return (
    <Row wrap>
      {review}
      <Button label="Rename" {...edit} />
      <Button
        kind="secondary"
        label="Download"
        icon={downloadIcon}
        needsNetwork
        isBusy={download.isBusy}
        onPress={download.run}
      />
    </Row>
  );
}

function Reader({ query, ...passage }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [question, setQuestion] = useState('');
  const [isReading, setIsReading] = useState(true);
  const document = query.data;

  function ask(typed) {
    setQuestion(typed);
    setIsReading(typed.trim() === '');
  }

  function open(range) {
    Keyboard.dismiss();
    navigation.setParams(range);
    setIsReading(true);
  }

  const header = (
    <>
      <StaleNotice query={query} />
      <DocumentSummary document={document} />
      <Actions document={document} />
      {document.notices.length > 0 && (
        <Banner tone="warning" message={document.notices.join('\n')} />
      )}
    </>
  );
  return (
    <>
      <Row gap="md" style={styles.search}>
        <Column grow>
          <SearchBox label="Find a clause or words" value={question} onChange={ask} />
        </Column>
        {isReading && question.trim() !== '' && (
          <Button kind="plain" label="Results" onPress={() => setIsReading(false)} />
        )}
      </Row>
      {isReading ? (
        <PassageReader text={document.text} header={header} {...passage} />
      ) : (
        <PassageResults documentId={document.id} question={question.trim()} onOpen={open} />
      )}
    </>
  );
}

export function DocumentScreen({ id, start, end }) {
  const goBack = useContext(GoBackContext);
  const query = useDocument(id);
  const document = usableData(query);
  return (
    <Screen
      title={document?.kind === 'draft' ? 'Draft' : 'Document'}
      scrolls={false}
      actions={
        document && <DeleteDocumentButton document={document} tone="onHeader" onDeleted={goBack} />
      }
    >
      {document ? (
        <Reader query={query} start={start} end={end} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(() => ({ search: { ...pageColumn, paddingVertical: spacing.sm } }));
