import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useCiteCheck } from '../../hooks/useCiteCheck';
import { askToConfirm } from '../../stores/confirmStore';
import { UploadButton } from '../documents/UploadButton';
import { CiteCheckResult } from './CiteCheckResult';

export function CiteCheckScreen() {
  const { form, upload, result, edit, startOver } = useCiteCheck();

  function chooseFile() {
    if (form.getValues('text').trim() === '') upload.choose();
    else
      askToConfirm({
        title: 'Replace this text?',
        message: 'The file’s text will take the place of what is in the box.',
        confirmLabel: 'Choose a file',
        onConfirm: upload.choose,
      });
  }

  if (result) {
    const footer = (
      <Row>
        <Button kind="secondary" label="Edit text" grow onPress={edit} />
        <Button kind="secondary" label="Check another" grow onPress={startOver} />
      </Row>
    );
    return (
      <Screen title="Cite check" scrolls={false} footer={footer}>
        <CiteCheckResult {...result} />
      </Screen>
    );
  }

  return (
    <Screen title="Cite check" footer={<SubmitButton form={form} label="Check citations" />}>
      <Card
        title="Check a brief"
        hint="Each citation, case name and quotation is compared with this library’s text. No model reads it, and it uses none of your turns."
      >
        <TextField
          form={form}
          name="text"
          label="Text to check"
          placeholder="Paste a brief, a memo or one paragraph"
          multiline
          autoCorrect={false}
          style={styles.brief}
        />
        <UploadButton upload={upload} kind="secondary" onPress={chooseFile} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ brief: { height: 280 } });
