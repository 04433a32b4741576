import chevronDown from '@iconify-icons/mdi/chevron-down';
import { useState } from 'react';
import { AreaSheet } from '../../components/AreaSheet';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { Row } from '../../components/Layout';

/** Picks one practice area, or with `multiple` several, from a sheet that keeps the form short. */
export function AreaField({ multiple, isOptional, ...field }) {
  const [isOpen, setIsOpen] = useState(false);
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
              <AreaSheet
                title={field.label}
                onClose={() => setIsOpen(false)}
                {...{ value, onChange, multiple, isOptional }}
              />
            )}
          </Row>
        );
      }}
    </Field>
  );
}
