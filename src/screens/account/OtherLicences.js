import close from '@iconify-icons/mdi/close';
import plus from '@iconify-icons/mdi/plus';
import { useFieldArray } from 'react-hook-form';
import { US_JURISDICTIONS } from '../../../common/jurisdictions.js';
import { Button, IconButton } from '../../components/Button';
import { FieldError, TextField } from '../../components/form/Field';
import { SuggestField } from '../../components/form/SuggestField';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';

export function OtherLicences({ form }) {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'otherLicences',
  });
  return (
    <>
      {fields.map(({ id }, index) => {
        const number = index + 2;
        return (
          <Column key={id} gap="sm">
            <Divider />
            <Row spread>
              <Text variant="strong">{`Licence ${number}`}</Text>
              <IconButton
                icon={close}
                size={20}
                label={`Remove licence ${number}`}
                onPress={() => remove(index)}
              />
            </Row>
            <SuggestField
              form={form}
              name={`otherLicences.${index}.jurisdiction`}
              label={`Jurisdiction ${number}`}
              source={US_JURISDICTIONS}
              autoCapitalize="words"
            />
            <TextField
              form={form}
              name={`otherLicences.${index}.barNumber`}
              label={`Bar number ${number}`}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Column>
        );
      })}
      <FieldError message={form.formState.errors.otherLicences?.message} />
      <Button
        kind="secondary"
        icon={plus}
        label="Add another jurisdiction"
        onPress={() => append({ jurisdiction: '', barNumber: '' })}
      />
    </>
  );
}
