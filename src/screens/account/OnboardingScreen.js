import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useUser } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { ProfileFields } from './ProfileFields';
import { SetupActions } from './SignOut';
import { profileForm } from './profileForms';

export function OnboardingScreen() {
  const user = useUser();
  const form = useForm({ ...profileForm(user), draftKey: 'onboarding' });
  const label = user.role === 'lawyer' ? 'Submit for verification' : 'Continue';
  return (
    <Screen
      title="Your profile"
      actions={<SetupActions />}
      footer={<SubmitButton form={form} label={label} />}
    >
      <ProfileFields form={form} />
    </Screen>
  );
}
