import form from '@iconify-icons/mdi/form-select';
import pencil from '@iconify-icons/mdi/pencil-outline';
import { findBlanks } from '../../../common/drafts.js';
import { pluralise } from '../../../common/text.js';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Divider, Row } from '../../components/Layout';
import { sessionPath } from '../../hooks/useAssistant';
import { DraftActions } from './DraftActions';

export function DraftTools({ turn, session, isCurrent }) {
  const blanks = findBlanks(turn.content).length;
  const path = sessionPath(session.id);
  return (
    <>
      <Divider />
      {(blanks > 0 || turn.isEdited) && (
        <Row wrap>
          {blanks > 0 && <Badge tone="warning" label={`${pluralise(blanks, 'blank')} to fill`} />}
          {turn.isEdited && <Badge label="Edited by you" />}
        </Row>
      )}
      <DraftActions name={session.title} text={turn.content}>
        {isCurrent && <Button kind="secondary" label="Edit" icon={pencil} to={`${path}/edit`} />}
        {isCurrent && session.draft && (
          <Button kind="secondary" label="Change facts" icon={form} to={`${path}/facts`} />
        )}
      </DraftActions>
    </>
  );
}
