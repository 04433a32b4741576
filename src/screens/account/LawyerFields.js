import crosshairs from '@iconify-icons/mdi/crosshairs-gps';
import { US_JURISDICTIONS } from '../../../common/jurisdictions.js';
import { SLOT_MINUTES, TEXT_LIMITS } from '../../../common/limits.js';
import { PRACTICE_AREAS } from '../../../common/practiceAreas.js';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField, FieldError, TextField } from '../../components/form/Field';
import { SuggestField } from '../../components/form/SuggestField';
import { useLocate } from '../../hooks/useLocate';
import { formatCoordinates } from '../../utils/coordinates';
import { OtherLicences } from './OtherLicences';

function OfficeCard({ form }) {
  const locate = useLocate(
    (place) =>
      form.setValue('place', formatCoordinates(place), { shouldDirty: true, shouldValidate: true }),
    'You can type the coordinates instead.',
  );
  return (
    <Card title="Office" hint="Optional. Without coordinates, clients find you by your city.">
      <TextField
        form={form}
        name="officeAddress"
        label="Office address"
        hint="Where in-person consultations take place."
        autoComplete="street-address"
      />
      <TextField
        form={form}
        name="place"
        label="Office coordinates"
        hint="Latitude and longitude, such as 40.7128, -74.0060."
        autoCorrect={false}
      />
      <Button
        kind="secondary"
        icon={crosshairs}
        label="Use my location"
        isBusy={locate.isBusy}
        onPress={locate.run}
      />
      <FieldError message={locate.error?.message} />
    </Card>
  );
}

export function LawyerFields({ form, user }) {
  const licenceHint = user.lawyerProfile?.verifiedAt
    ? 'A new name, jurisdiction or bar number takes effect once a moderator approves it.'
    : 'A moderator checks these before clients can find you.';
  return (
    <>
      <Card title="Licence" hint={licenceHint}>
        <SuggestField
          form={form}
          name="jurisdiction"
          label="Jurisdiction"
          source={US_JURISDICTIONS}
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="barNumber"
          label="Bar number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <OtherLicences form={form} />
      </Card>
      <Card title="Practice">
        <ChoiceField
          form={form}
          name="practiceAreas"
          label="Practice areas"
          options={PRACTICE_AREAS}
          multiple
        />
        <TextField
          form={form}
          name="languages"
          label="Languages"
          hint="Separate them with commas."
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="bio"
          label="Bio"
          hint="Whom you help, and how."
          limit={TEXT_LIMITS.bio}
          multiline
        />
      </Card>
      <Card
        title="Consultations"
        hint="Clients pay your hourly fee pro rata, and all of it is yours."
      >
        <TextField
          form={form}
          name="feeCents"
          label={`Hourly fee (${user.currency})`}
          hint="Enter 0 to offer free consultations."
          inputMode="decimal"
        />
        <TextField
          form={form}
          name="consultMinutes"
          label="Consultation length (minutes)"
          hint={`From ${SLOT_MINUTES.min} to ${SLOT_MINUTES.max}.`}
          inputMode="numeric"
        />
      </Card>
      <OfficeCard form={form} />
    </>
  );
}
