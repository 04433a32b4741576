import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { US_JURISDICTIONS } from '../../../common/jurisdictions.js';
import { amountAsText } from '../../../common/money.js';
import { PRACTICE_AREAS } from '../../../common/practiceAreas.js';
import { lawyerSearchSchema } from '../../../common/schemas/lawyers.js';
import { ANY, ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { CheckboxField, ChoiceField, Field, TextField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SuggestField } from '../../components/form/SuggestField';
import { useUser } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useLocate } from '../../hooks/useLocate';
import { changeSearch } from '../../stores/findStore';
import { inZone } from '../../utils/dates';
import { typedAmount } from '../../utils/typedFields';

const RADII = [
  { value: '', label: 'By city' },
  ...[5, 10, 25, 50, 100].map((km) => ({ value: km, label: `${km} km` })),
];
const RATINGS = [
  ANY,
  ...[1, 2, 3, 4, 5].map((stars) => ({ value: stars, label: stars < 5 ? `${stars}+` : '5' })),
];

/** The start of each of the next 14 days, which is as far as slots are offered. */
const deadlineOptions = (zone) =>
  Array.from({ length: 14 }, (_, index) => {
    const day = inZone(Date.now(), zone)
      .plus({ days: index + 1 })
      .startOf('day');
    return { value: day.toUTC().toISO(), label: day.toFormat('ccc, LLL d') };
  });

const { q, lat, lng, sort, page, ...filterFields } = lawyerSearchSchema.shape;

const filtersSchema = (currency) =>
  z
    .object({
      ...filterFields,
      maxFeeCents: typedAmount(currency).pipe(filterFields.maxFeeCents),
      freeOnly: z.boolean().transform((isTicked) => isTicked || undefined),
    })
    .transform((filters) => (filters.radiusKm ? { ...filters, city: undefined } : filters));

function PlaceFields({ form, isLocated }) {
  const radius = useWatch({ control: form.control, name: 'radiusKm' });
  const locate = useLocate((place, km) => {
    changeSearch(place);
    form.setValue('radiusKm', km);
  }, 'Search by city instead.');
  return (
    <>
      <Field
        form={form}
        name="radiusKm"
        label="Where"
        hint={locate.error?.message ?? 'A distance uses your location, which no lawyer sees.'}
      >
        {({ value, onChange }) => (
          <ChipGroup
            label="Where"
            options={RADII}
            value={value}
            onChange={(km) => (km && !isLocated ? locate.run(km) : onChange(km))}
          />
        )}
      </Field>
      {!radius && (
        <SuggestField
          form={form}
          name="city"
          label="City"
          placeholder="Anywhere"
          source="/cities"
        />
      )}
    </>
  );
}

export function FilterSheet({ search, onClose }) {
  const { currency, timeZone } = useUser();
  const [deadlines] = useState(() => [ANY, ...deadlineOptions(timeZone)]);
  const form = useForm({
    schema: filtersSchema(currency),
    defaults: {
      city: search.city ?? '',
      radiusKm: search.radiusKm ?? '',
      area: search.area ?? '',
      language: search.language ?? '',
      jurisdiction: search.jurisdiction ?? '',
      availableBefore: search.availableBefore ?? '',
      freeOnly: search.freeOnly ?? false,
      minRating: search.minRating ?? '',
      maxFeeCents:
        search.maxFeeCents === undefined ? '' : amountAsText(search.maxFeeCents, currency),
    },
    onSubmit(filters) {
      changeSearch(filters);
      onClose();
    },
  });
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Show lawyers" needsNetwork={false} />}
    >
      <PlaceFields form={form} isLocated={search.lat !== undefined} />
      <ChoiceField form={form} name="minRating" label="Minimum rating" options={RATINGS} />
      <TextField
        form={form}
        name="maxFeeCents"
        label={`Maximum hourly fee (${currency})`}
        placeholder="No limit"
        inputMode="decimal"
        onSubmitEditing={form.submit}
      />
      <CheckboxField form={form} name="freeOnly" label="Free consultation only" />
      <SuggestField
        form={form}
        name="language"
        label="Language"
        placeholder="Any"
        source="/languages"
      />
      <SuggestField
        form={form}
        name="jurisdiction"
        label="Licensed in"
        placeholder="Anywhere"
        source={US_JURISDICTIONS}
      />
      <ChoiceField
        form={form}
        name="availableBefore"
        label="Available before my deadline"
        options={deadlines}
      />
      <ChoiceField
        form={form}
        name="area"
        label="Practice area"
        options={[ANY, ...PRACTICE_AREAS]}
      />
    </Sheet>
  );
}
