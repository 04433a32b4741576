import bookmark from '@iconify-icons/mdi/bookmark';
import bookmarkOutline from '@iconify-icons/mdi/bookmark-outline';
import { IconButton } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { setLawyerSaved } from '../../hooks/useLawyers';

export function SaveButton({ lawyer: { id, displayName, isSaved }, ...props }) {
  const toggle = useAction(() => setLawyerSaved(id, !isSaved));
  return (
    <IconButton
      role="checkbox"
      aria-checked={isSaved}
      label={`Save ${displayName}`}
      icon={isSaved ? bookmark : bookmarkOutline}
      onPress={toggle.run}
      {...props}
    />
  );
}
