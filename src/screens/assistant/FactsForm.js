import { fieldsOf } from '../../../common/drafts.js';
import { DRAFT_TYPES } from '../../../common/draftTypes.js';
import { factsSchema } from '../../../common/schemas/assistant.js';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/Screen';
import { Hint } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { TurnsLeft } from './TurnsLeft';

/** The screen that asks for a document type's parties and facts. */
export function FactsForm({ type, given, draftKey, note, submitLabel, onAsk }) {
  const { label, parties, facts } = DRAFT_TYPES[type];
  const form = useForm({
    schema: factsSchema(type),
    defaults: Object.fromEntries(fieldsOf(type).map(({ name }) => [name, given?.[name] ?? ''])),
    draftKey: `facts:${draftKey}`,
    onSubmit: (answers) => onAsk({ draft: { type, facts: answers } }),
  });
  const inputFor = ({ isLong, ...field }) => (
    <TextField key={field.name} form={form} multiline={isLong} autoComplete="off" {...field} />
  );
  const footer = (
    <>
      <SubmitButton form={form} label={submitLabel} />
      <TurnsLeft variant="caption" center />
    </>
  );
  return (
    <Screen title={label} footer={footer}>
      <Hint>{note}</Hint>
      <Card title="Parties">{parties.map(inputFor)}</Card>
      <Card title="Facts">{facts.map(inputFor)}</Card>
    </Screen>
  );
}
