import letter from '@iconify-icons/mdi/email-outline';
import memo from '@iconify-icons/mdi/file-document-outline';
import agreement from '@iconify-icons/mdi/file-sign';
import { DRAFT_TYPES } from '../../../common/draftTypes.js';
import { Menu, MenuItem } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { Heading } from '../../components/Text';

const ICONS = { letter, agreement, memo };

export function DraftTypesScreen() {
  return (
    <Screen title="Draft">
      <Heading>What are you drafting?</Heading>
      <Menu>
        {Object.entries(DRAFT_TYPES).map(([type, { kind, label, hint }]) => (
          <MenuItem
            key={type}
            icon={ICONS[kind]}
            label={label}
            hint={hint}
            to={`/assistant/draft/${type}`}
          />
        ))}
      </Menu>
    </Screen>
  );
}
