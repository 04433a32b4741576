import accountEdit from '@iconify-icons/mdi/account-edit-outline';
import accountSearch from '@iconify-icons/mdi/account-search-outline';
import bank from '@iconify-icons/mdi/bank-outline';
import bellCog from '@iconify-icons/mdi/bell-cog-outline';
import calendarClock from '@iconify-icons/mdi/calendar-clock-outline';
import calendarSync from '@iconify-icons/mdi/calendar-sync-outline';
import deleteOutline from '@iconify-icons/mdi/delete-outline';
import download from '@iconify-icons/mdi/download-outline';
import eye from '@iconify-icons/mdi/eye-outline';
import history from '@iconify-icons/mdi/history';
import star from '@iconify-icons/mdi/star-outline';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { LawyerStanding } from '../../components/LawyerStanding';
import { Menu, MenuItem } from '../../components/Menu';
import { Person } from '../../components/Person';
import { Screen } from '../../components/Screen';
import { Hint } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { LAWYER_STATUSES } from '../../utils/lawyers';
import { SignOutItem } from './SignOut';

function PracticeMenu({ profile }) {
  return (
    <Menu>
      <MenuItem
        icon={calendarClock}
        label="Availability"
        hint="Weekly hours and blocked dates"
        to="/me/availability"
      />
      <MenuItem
        icon={accountSearch}
        label="Conflict check"
        hint={profile.checksConflicts ? 'On: you see names before the summary' : 'Off'}
        to="/me/conflict-check"
      />
      <MenuItem icon={star} label="Reviews received" to="/me/reviews" />
      <MenuItem
        icon={bank}
        label="Payouts"
        hint="What is held, earned and paid out"
        to="/me/payouts"
      />
      {profile.status === 'verified' && (
        <MenuItem icon={eye} label="See what clients see" to={`/lawyers/${profile.id}`} />
      )}
    </Menu>
  );
}

export function MeScreen() {
  const user = useUser();
  const profile = user.lawyerProfile;
  return (
    <Screen title="Me">
      <Card>
        <Person name={user.displayName} photoUrl={user.photoUrl} isLarge>
          <Hint>{user.email}</Hint>
          {profile && <Badge {...LAWYER_STATUSES[profile.status]} />}
          {user.role === 'moderator' && <Badge label="Moderator" tone="info" />}
        </Person>
      </Card>
      <LawyerStanding />
      {profile && <PracticeMenu profile={profile} />}
      {user.role === 'moderator' && (
        <Menu>
          <MenuItem
            icon={history}
            label="Audit log"
            hint="What moderators did, and why"
            to="/me/audit-log"
          />
        </Menu>
      )}
      <Menu>
        <MenuItem icon={accountEdit} label="Edit profile" to="/me/profile" />
        <MenuItem icon={bellCog} label="Notification settings" to="/me/notifications" />
        {user.role !== 'moderator' && (
          <MenuItem
            icon={calendarSync}
            label="Calendar"
            hint="See consultations in your own calendar"
            to="/me/calendar"
          />
        )}
        <SignOutItem />
      </Menu>
      <Menu>
        <MenuItem icon={download} label="Download my data" to="/me/data" />
        <MenuItem icon={deleteOutline} label="Delete account" tone="error" to="/me/delete" />
      </Menu>
    </Screen>
  );
}
