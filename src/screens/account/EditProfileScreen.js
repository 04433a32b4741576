import { useEffect } from 'react';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useUser } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useUnsavedWarning } from '../../hooks/useUnsavedWarning';
import { showToast } from '../../utils/toast';
import { ProfileFields } from './ProfileFields';
import { profileForm } from './profileForms';

export function EditProfileScreen() {
  const user = useUser();
  const isRejected = user.lawyerProfile?.status === 'rejected';
  const options = profileForm(user);
  const form = useForm({
    ...options,
    async onSubmit(values, { reset }) {
      reset(profileForm(await options.onSubmit(values)).defaults);
      showToast(isRejected ? 'Sent to the moderators again.' : 'Profile saved.');
    },
  });
  const {
    reset,
    formState: { dirtyFields },
  } = form;
  useUnsavedWarning(Object.keys(dirtyFields).length > 0);

  // Changes made elsewhere, such as a new slot length, must not be undone by a save here.
  useEffect(
    () => reset(profileForm(user).defaults, { keepDirtyValues: true, keepErrors: true }),
    [user, reset],
  );

  return (
    <Screen
      title="Edit profile"
      footer={<SubmitButton form={form} label={isRejected ? 'Save and resubmit' : 'Save'} />}
    >
      {isRejected && (
        <Banner
          tone="warning"
          title="What the moderator said"
          message={user.lawyerProfile.statusReason}
        />
      )}
      <ProfileFields form={form} />
    </Screen>
  );
}
