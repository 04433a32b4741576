import logout from '@iconify-icons/mdi/logout';
import { IconButton } from '../../components/Button';
import { MenuItem } from '../../components/Menu';
import { askToConfirm } from '../../stores/confirmStore';
import { signOut } from '../../stores/sessionStore';

const confirmSignOut = () =>
  askToConfirm({
    title: 'Sign out?',
    message: 'Drafts and anything saved for offline use will be removed from this device.',
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay',
    onConfirm: signOut,
  });

export function SignOutAction() {
  return <IconButton icon={logout} label="Sign out" tone="onHeader" onPress={confirmSignOut} />;
}

export function SignOutItem() {
  return <MenuItem icon={logout} label="Sign out" onPress={confirmSignOut} />;
}
