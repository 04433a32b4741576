import logout from '@iconify-icons/mdi/logout';
import { pluralise } from '../../../common/text.js';
import { HeaderButton } from '../../components/Button';
import { MenuItem } from '../../components/Menu';
import { askToConfirm } from '../../stores/confirmStore';
import { unsentMessages } from '../../stores/outboxStore';
import { signOut } from '../../stores/sessionStore';
import { DeleteAccountAction } from './DeleteAccountScreen';

export function describeSignOut() {
  const unsent = unsentMessages().length;
  const warning = unsent > 0 ? `${pluralise(unsent, 'unsent message')} will be lost. ` : '';
  return `${warning}Drafts and anything saved for offline use will be removed from this device.`;
}

function confirmSignOut() {
  askToConfirm({
    title: 'Sign out?',
    message: describeSignOut(),
    isDanger: unsentMessages().length > 0,
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay',
    onConfirm: signOut,
  });
}

/** The ways out of setting up an account. */
export function SetupActions() {
  return (
    <>
      <DeleteAccountAction />
      <HeaderButton icon={logout} label="Sign out" onPress={confirmSignOut} />
    </>
  );
}

export function SignOutItem() {
  return <MenuItem icon={logout} label="Sign out" onPress={confirmSignOut} />;
}
