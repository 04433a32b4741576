import bookmarkOutline from '@iconify-icons/mdi/bookmark-outline';
import { useState } from 'react';
import { MAX_COMPARED } from '../../../common/limits.js';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useSavedLawyers } from '../../hooks/useLawyers';
import { toggled } from '../../utils/lists';
import { LawyerCard } from './LawyerCard';

export function SavedScreen() {
  const saved = useSavedLawyers();
  const [ticked, setTicked] = useState([]);
  const chosen = ticked.filter((id) => saved.items.some((lawyer) => lawyer.id === id));

  const footer = saved.items.length > 1 && (
    <Button
      label={
        chosen.length < 2 ? 'Tick two or three to compare' : `Compare ${chosen.length} lawyers`
      }
      disabled={chosen.length < 2}
      to={`/compare?ids=${chosen.join('.')}`}
    />
  );

  const renderLawyer = (lawyer) => {
    const isChosen = chosen.includes(lawyer.id);
    return (
      <>
        <LawyerCard lawyer={lawyer} />
        {footer && (
          <Checkbox
            label={`Compare ${lawyer.displayName}`}
            value={isChosen}
            disabled={!isChosen && chosen.length === MAX_COMPARED}
            onChange={() => setTicked(toggled(chosen, lawyer.id))}
          />
        )}
      </>
    );
  };

  return (
    <Screen title="Saved lawyers" scrolls={false} footer={footer}>
      <PagedList
        query={saved}
        renderItem={renderLawyer}
        empty={{
          icon: bookmarkOutline,
          title: 'No saved lawyers',
          hint: 'Tap the bookmark on a lawyer to keep them here and compare up to three. They are not told.',
          action: { label: 'Find a lawyer', to: '/find' },
        }}
      />
    </Screen>
  );
}
