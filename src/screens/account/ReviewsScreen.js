import star from '@iconify-icons/mdi/star-outline';
import { useEffect } from 'react';
import { ListCard } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Rating } from '../../components/Rating';
import { Review } from '../../components/Review';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/useAccount';
import { useOwnReviews } from '../../hooks/usePractice';
import { refresh } from '../../hooks/useServerData';

export function ReviewsScreen() {
  const { ratingAvg, ratingCount } = useUser().lawyerProfile;
  const reviews = useOwnReviews();

  // The average comes with the account, and must agree with the list under it.
  useEffect(() => {
    refresh('/me/account');
  }, [reviews.items]);

  return (
    <Screen title="Reviews received" scrolls={false}>
      <PagedList
        query={reviews}
        header={ratingCount > 0 && <Rating ratingAvg={ratingAvg} ratingCount={ratingCount} />}
        renderItem={(review) => (
          <ListCard>
            <Review review={review} />
          </ListCard>
        )}
        empty={{
          icon: star,
          title: 'No reviews yet',
          hint: 'A client can leave one after you mark their appointment as completed.',
          action: { label: 'See appointments', kind: 'secondary', to: '/appointments' },
        }}
      />
    </Screen>
  );
}
