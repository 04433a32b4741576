import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Hint } from '../../components/Text';
import { formatDateTime } from '../../utils/dates';
import { ActionButton } from './AppointmentActions';
import { moveTerms } from './moveWording';
import { ProposeMove } from './ProposeMove';
import { When } from './When';
import { otherParty, PROPOSAL_BADGE } from './wording';

/** A new time that waits for an answer. */
export function Proposal({ appointment, user }) {
  const { proposal } = appointment;
  const { name } = otherParty(appointment, user.role);
  const isOwn = proposal.by === user.role;
  const deadline = formatDateTime(proposal.answerBy, user.timeZone);
  return (
    <Card title={isOwn ? 'You asked to move this' : `${name} asks to move this`}>
      <When span={proposal} zone={user.timeZone} isStrong={false}>
        <Badge {...PROPOSAL_BADGE} />
      </When>
      <Hint>
        {`${isOwn ? `${name} has until ${deadline} to answer` : `Answer by ${deadline}`}. Until then the time below stands, and others can book the new one.`}
      </Hint>
      <Banner {...moveTerms(appointment, proposal, user)} />
      <Row wrap>
        {(isOwn ? ['withdraw-move'] : ['decline-move', 'accept-move']).map((action) => (
          <ActionButton key={action} name={action} appointment={appointment} role={user.role} />
        ))}
      </Row>
      <ProposeMove
        appointment={appointment}
        user={user}
        kind="plain"
        label="Suggest another time"
      />
    </Card>
  );
}
