import checkDecagram from '@iconify-icons/mdi/check-decagram';
import { useLinkTo } from '@react-navigation/native';
import { Fragment } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LawyerDetails } from '../../components/LawyerDetails';
import { Divider, Row } from '../../components/Layout';
import { OpenTimes } from '../../components/OpenTimes';
import { MoreButton } from '../../components/PagedList';
import { Person } from '../../components/Person';
import { QueryView, usableData } from '../../components/QueryView';
import { Rating } from '../../components/Rating';
import { Review } from '../../components/Review';
import { Screen } from '../../components/Screen';
import { Hint } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { useLawyer, useLawyerReviews, useSlots } from '../../hooks/useLawyers';
import { formatDate } from '../../utils/dates';
import { LawyerAnswers } from './LawyerAnswers';
import { SaveButton } from './SaveButton';

function Reviews({ query }) {
  return (
    <Card title="Reviews" hint="Only clients who had a consultation can leave one.">
      <QueryView query={query} isPart>
        {() =>
          query.items.map((review) => (
            <Fragment key={review.id}>
              <Divider />
              <Review review={review} />
            </Fragment>
          ))
        }
      </QueryView>
      <MoreButton query={query} label="Show more reviews" />
    </Card>
  );
}

export function LawyerScreen({ id }) {
  const { role, timeZone } = useUser();
  const isClient = role === 'client';
  const linkTo = useLinkTo();
  const profile = useLawyer(id);
  const slots = useSlots(id);
  const reviews = useLawyerReviews(id);
  const bookAt = (startAt) => isClient && linkTo(`/lawyers/${id}/book?startAt=${startAt}`);

  const footer = isClient && usableData(profile) && (
    <Row wrap>
      <Button grow kind="secondary" label="Message" to={`/messages/with/${id}`} />
      <Button grow label="Book" needsNetwork to={`/lawyers/${id}/book`} />
    </Row>
  );

  return (
    <Screen
      title="Lawyer profile"
      actions={footer && <SaveButton lawyer={profile.data} tone="onHeader" />}
      footer={footer}
    >
      <QueryView query={profile}>
        {(lawyer) => (
          <>
            <Card>
              <Person name={lawyer.displayName} photoUrl={lawyer.photoUrl} isLarge>
                <Row wrap>
                  <Rating ratingAvg={lawyer.ratingAvg} ratingCount={lawyer.ratingCount} />
                  {lawyer.city && <Hint>{`·  ${lawyer.city}`}</Hint>}
                </Row>
              </Person>
              <Row wrap>
                {lawyer.licences.map(({ jurisdiction, verifiedAt }) => (
                  <Badge
                    key={jurisdiction}
                    icon={checkDecagram}
                    tone="success"
                    label={`Verified in ${jurisdiction}, ${formatDate(verifiedAt, timeZone)}`}
                  />
                ))}
              </Row>
            </Card>
            <LawyerDetails lawyer={lawyer} />
            <Card title="Open times">
              <OpenTimes query={slots} onChange={bookAt} />
            </Card>
            <LawyerAnswers id={id} />
            <Reviews query={reviews} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
