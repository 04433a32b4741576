import tune from '@iconify-icons/mdi/tune-variant';
import { Suspense, useState } from 'react';
import { formatMoney } from '../../../common/money.js';
import { Chip, RemovableChip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { useUser } from '../../hooks/useAccount';
import { changeSearch } from '../../stores/findStore';
import { formatDate } from '../../utils/dates';
import { deferred } from '../deferred';

const FilterSheet = deferred('FilterSheet');

const FILTER_LABELS = {
  city: (city) => city,
  radiusKm: (km) => `Within ${km} km`,
  area: (area) => area,
  minRating: (stars) => `Rated ${stars}+`,
  maxFeeCents: (cents, { currency }) => `Up to ${formatMoney(cents, currency)} / hour`,
  freeOnly: () => 'Free consultation',
  language: (language) => `Speaks ${language}`,
  jurisdiction: (jurisdiction) => `Licensed in ${jurisdiction}`,
  availableBefore: (deadline, { timeZone }) => `Open before ${formatDate(deadline, timeZone)}`,
};

export const activeFilters = (search) =>
  Object.keys(FILTER_LABELS).filter((name) => (search[name] ?? '') !== '');

export function FilterChips({ search }) {
  const user = useUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Row wrap>
      <Chip icon={tune} label="Filters" onPress={() => setIsEditing(true)} />
      {activeFilters(search).map((name) => (
        <RemovableChip
          key={name}
          label={FILTER_LABELS[name](search[name], user)}
          onRemove={() => changeSearch({ [name]: undefined })}
        />
      ))}
      {isEditing && (
        <Suspense>
          <FilterSheet search={search} onClose={() => setIsEditing(false)} />
        </Suspense>
      )}
    </Row>
  );
}
