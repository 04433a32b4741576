import eyeOff from '@iconify-icons/mdi/eye-off-outline';
import { useState } from 'react';
import { pluralise } from '../../common/text.js';
import { useUser } from '../hooks/useAccount';
import { useIsOnline } from '../hooks/useIsOnline';
import { decideOnItem, reportItem } from '../hooks/useReports';
import { showToast } from '../utils/toast';
import { Banner } from './Banner';
import { Button } from './Button';
import { ReasonSheet } from './form/ReasonSheet';

const IN_FAVOUR = { kind: 'primary', isOptional: true, hint: 'Kept in the audit log.' };

const ACTIONS = {
  report: {
    confirmLabel: 'Report',
    message: 'Tell the moderators what is wrong with it, such as abuse, spam or private details.',
    hint: 'Its author is not told who reported it.',
    done: 'Reported. A moderator will look at it.',
  },
  hide: {
    confirmLabel: 'Hide',
    message: 'Only its author and moderators will see it, and it will count towards nothing.',
    hint: 'Its author will see this.',
    done: 'Hidden.',
  },
  restore: {
    ...IN_FAVOUR,
    confirmLabel: 'Restore',
    message: 'Everyone will see it again.',
    done: 'Restored.',
  },
  dismiss: {
    ...IN_FAVOUR,
    title: 'Dismiss the reports',
    confirmLabel: 'Dismiss reports',
    message: 'Everyone will see it, and the same people cannot report it again.',
    done: 'Reports dismissed.',
  },
};

function actionsOn({ status, openReports, isMine }, { role }) {
  if (role !== 'moderator') return isMine ? [] : ['report'];
  if (openReports > 0) return ['hide', 'dismiss'];
  return status === 'hidden' ? ['restore'] : ['hide'];
}

/**
 * What the viewer can do about a post, answer or review: report it or, as a moderator, decide on
 * it. `isMain` draws them as the screen's main buttons.
 */
export function ModerationActions({ item, noun, isMain = false }) {
  const [open, setOpen] = useState(null);
  const isOnline = useIsOnline();
  async function perform(reason) {
    await (open === 'report' ? reportItem(item, reason) : decideOnItem(item, open, reason));
    showToast(ACTIONS[open].done);
  }
  return (
    <>
      {actionsOn(item, useUser()).map((name) => (
        <Button
          key={name}
          label={ACTIONS[name].confirmLabel}
          kind={isMain ? (ACTIONS[name].kind ?? 'caution') : 'plain'}
          grow={isMain}
          needsNetwork={isMain}
          disabled={!isOnline}
          onPress={() => setOpen(name)}
        />
      ))}
      {open && (
        <ReasonSheet
          title={`${ACTIONS[open].confirmLabel} this ${noun}`}
          {...ACTIONS[open]}
          draftKey={`${open}:${item.id}`}
          onConfirm={perform}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}

export function HiddenBanner({ item }) {
  if (item.status !== 'hidden') return null;
  return (
    <Banner
      tone="warning"
      icon={eyeOff}
      title={item.hiddenReason ? 'Hidden by a moderator' : 'Hidden until a moderator reviews it'}
      message={item.hiddenReason ?? 'Several members reported it.'}
    />
  );
}

/** Says that an item is hidden, and tells a moderator of its open reports. */
export function ModerationState({ item }) {
  return (
    <>
      <HiddenBanner item={item} />
      {item.openReports > 0 && (
        <Button
          kind="caution"
          label={`Read ${pluralise(item.openReports, 'open report')}`}
          to={`/reports/${item.id}`}
        />
      )}
    </>
  );
}
