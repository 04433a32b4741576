import tune from '@iconify-icons/mdi/tune-variant';
import { useState } from 'react';
import { librarySearchSchema } from '../../../common/schemas/library.js';
import { ANY, Chip, RemovableChip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { ChoiceField, TextField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useForm } from '../../hooks/useForm';
import { changeLibrarySearch } from '../../stores/libraryStore';

const KINDS = [ANY, { value: 'case', label: 'Cases' }, { value: 'statute', label: 'Statutes' }];

const asTyped = ({ kind = '', jurisdiction = '', from = '', to = '' }) => ({
  kind,
  jurisdiction,
  from: from.replace(/-01-01$/, ''),
  to: to.replace(/-12-31$/, ''),
});

const LABELS = {
  kind: (kind) => KINDS.find(({ value }) => value === kind).label,
  jurisdiction: (name) => name,
  from: (date) => `From ${date}`,
  to: (date) => `Through ${date}`,
};

function FilterSheet({ filters, jurisdictions, onClose }) {
  const form = useForm({
    schema: librarySearchSchema,
    defaults: asTyped(filters),
    onSubmit(chosen) {
      changeLibrarySearch({ filters: chosen });
      onClose();
    },
  });
  const dateProps = {
    form,
    placeholder: 'A year, or YYYY-MM-DD',
    keyboardType: 'numbers-and-punctuation',
    onSubmitEditing: form.submit,
  };
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Show results" needsNetwork={false} />}
    >
      <ChoiceField form={form} name="kind" label="Kind" options={KINDS} />
      <TextField name="from" label="From" {...dateProps} />
      <TextField
        name="to"
        label="Through"
        hint="A date leaves out whatever is undated, as most statutes are."
        {...dateProps}
      />
      <ChoiceField
        form={form}
        name="jurisdiction"
        label="Jurisdiction"
        options={[ANY, ...jurisdictions]}
      />
    </Sheet>
  );
}

export function LibraryFilters({ filters, jurisdictions = [] }) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Row wrap>
      <Chip icon={tune} label="Filters" onPress={() => setIsEditing(true)} />
      {Object.entries(asTyped(filters))
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <RemovableChip
            key={name}
            label={LABELS[name](value)}
            onRemove={() => changeLibrarySearch({ filters: { ...filters, [name]: undefined } })}
          />
        ))}
      {isEditing && (
        <FilterSheet {...{ filters, jurisdictions }} onClose={() => setIsEditing(false)} />
      )}
    </Row>
  );
}
