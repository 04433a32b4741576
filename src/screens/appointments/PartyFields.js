import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { CheckboxField, TextField } from '../../components/form/Field';

export function PartyFields({ form }) {
  const hasNoOtherParty = useWatch({ control: form.control, name: 'hasNoOtherParty' });
  return (
    <Card
      title="Conflict check"
      hint="Before reading your summary, this lawyer makes sure that they have not advised the other side."
    >
      {!hasNoOtherParty && (
        <TextField
          form={form}
          name="otherParties"
          label="Who is on the other side?"
          hint="People or companies, one on each line. Names only: the lawyer sees these first."
          autoCapitalize="words"
          autoCorrect={false}
          multiline
        />
      )}
      <CheckboxField form={form} name="hasNoOtherParty" label="There is no other party" />
    </Card>
  );
}
