import account from '@iconify-icons/mdi/account-circle-outline';
import calendar from '@iconify-icons/mdi/calendar-month-outline';
import cancel from '@iconify-icons/mdi/cancel';
import dots from '@iconify-icons/mdi/dots-vertical';
import { useState } from 'react';
import { HeaderButton } from '../../components/Button';
import { Column } from '../../components/Layout';
import { MenuItem } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { setBlocked } from '../../hooks/useConversations';

export function ConversationMenu({ conversation }) {
  const { other, lawyerId, closedBecause } = conversation;
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const hasBlocked = closedBecause === 'you_blocked';
  const toggleBlock = useAction(() => {
    close();
    return setBlocked(conversation, !hasBlocked);
  });

  if (closedBecause === 'deleted') return null;
  return (
    <>
      <HeaderButton icon={dots} label="Conversation options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={other.name} onClose={close}>
          <Column gap="none">
            {other.id === lawyerId && (
              <>
                <MenuItem
                  icon={account}
                  label="View profile"
                  to={`/lawyers/${lawyerId}`}
                  onPress={close}
                />
                <MenuItem
                  icon={calendar}
                  label="Book a consultation"
                  to={`/lawyers/${lawyerId}/book`}
                  onPress={close}
                />
              </>
            )}
            <MenuItem
              icon={cancel}
              label={hasBlocked ? 'Unblock' : 'Block'}
              hint={hasBlocked ? null : 'Stops messages and new bookings until you unblock them.'}
              tone={hasBlocked ? 'text' : 'error'}
              onPress={toggleBlock.run}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
