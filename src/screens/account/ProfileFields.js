import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError, TextField } from '../../components/form/Field';
import { SuggestField } from '../../components/form/SuggestField';
import { Column, Row } from '../../components/Layout';
import { useUser } from '../../hooks/useAccount';
import { usePhoto } from '../../hooks/usePhoto';
import { LawyerFields } from './LawyerFields';

const NAME_HINTS = {
  client: 'Lawyers see this name when you contact them.',
  lawyer: "As it appears on your bar's roll.",
  moderator: 'Recorded beside each of your decisions.',
};

function PhotoPicker({ user }) {
  const photo = usePhoto();
  return (
    <Column gap="sm">
      <Row gap="md" wrap>
        <Avatar name={user.displayName} photoUrl={user.photoUrl} size={64} />
        <Button
          kind="secondary"
          label={user.photoUrl ? 'Change photo' : 'Add a photo'}
          needsNetwork
          isBusy={photo.isBusy}
          onPress={photo.choose}
        />
        {user.photoUrl && <Button kind="plain" label="Remove" onPress={photo.remove} />}
      </Row>
      <FieldError message={photo.error?.message} />
    </Column>
  );
}

export function ProfileFields({ form }) {
  const user = useUser();
  return (
    <>
      <Card title="About you">
        <PhotoPicker user={user} />
        <TextField
          form={form}
          name="displayName"
          label="Name"
          hint={NAME_HINTS[user.role]}
          autoComplete="name"
          autoCapitalize="words"
        />
        {user.role !== 'moderator' && (
          <SuggestField
            form={form}
            name="city"
            label="City"
            source="/cities"
            autoCapitalize="words"
          />
        )}
        <SuggestField
          form={form}
          name="timeZone"
          label="Time zone"
          hint="To change it, type a nearby large city."
          source="/time-zones"
          autoCapitalize="none"
          selectTextOnFocus
        />
      </Card>
      {user.role === 'lawyer' && <LawyerFields form={form} user={user} />}
    </>
  );
}
