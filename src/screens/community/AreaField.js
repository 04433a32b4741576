import chevronDown from '@iconify-icons/mdi/chevron-down';
import { useState } from 'react';
import { PRACTICE_AREAS } from '../../../common/practiceAreas.js';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';

/** Picks one practice area, or with `multiple` several, from a sheet that keeps the form short. */
export function AreaField({ multiple = false, isOptional = false, ...field }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <Field {...field}>
      {({ value, onChange, ref }) => {
        const chosen = [value].flat().join(', ') || 'Choose';
        return (
          <Row>
            <Chip
              ref={ref}
              label={chosen}
              aria-label={`${field.label}: ${chosen}`}
              endIcon={chevronDown}
              onPress={() => setIsOpen(true)}
            />
            {isOpen && (
              <Sheet
                title={field.label}
                onClose={close}
                footer={multiple && <Button label="Done" onPress={close} />}
              >
                <ChipGroup
                  label={field.label}
                  options={
                    isOptional ? [{ value: '', label: 'None' }, ...PRACTICE_AREAS] : PRACTICE_AREAS
                  }
                  multiple={multiple}
                  value={value}
                  onChange={(choice) => {
                    onChange(choice);
                    setIsOpen(multiple);
                  }}
                />
              </Sheet>
            )}
          </Row>
        );
      }}
    </Field>
  );
}
