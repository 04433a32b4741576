import { pluralise } from '../../../common/text.js';
import { Hint } from '../../components/Text';
import { useTimeZone } from '../../hooks/useAccount';
import { useAllowance } from '../../hooks/useAssistant';
import { formatTime } from '../../utils/dates';

export function TurnsLeft(props) {
  const allowance = useAllowance();
  const zone = useTimeZone();
  if (!allowance) return null;
  return allowance.turnsLeft > 0 ? (
    <Hint {...props}>{`${pluralise(allowance.turnsLeft, 'turn')} left today`}</Hint>
  ) : (
    <Hint tone="warning" {...props}>
      {`No turns left until ${formatTime(allowance.resetsAt, zone)}`}
    </Hint>
  );
}
