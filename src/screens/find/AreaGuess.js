import chevronDown from '@iconify-icons/mdi/chevron-down';
import { lazy, Suspense, useState } from 'react';
import { Chip, RemovableChip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { Hint } from '../../components/Text';

const AreaSheet = lazy(() => import('./AreaSheet'));

/** The practice area that `useAreaGuess` read in the search text, and the ways to change it. */
export function AreaGuess({ guess: { area, suggestions, choose } }) {
  const [isChoosing, setIsChoosing] = useState(false);
  if (suggestions.length === 0) return null;
  return (
    <Column gap="sm" role="group" aria-label="Suggested practice areas">
      <Hint role="status">
        {area
          ? `Showing ${area} lawyers. Your words are not saved or shown to anyone.`
          : 'Describing a problem? Try one of these areas.'}
      </Hint>
      <Row wrap>
        {area && <RemovableChip label={area} onRemove={() => choose(null)} />}
        {suggestions
          .filter((other) => other !== area)
          .map((other) => (
            <Chip key={other} label={other} onPress={() => choose(other)} />
          ))}
        <Chip label="Another area" endIcon={chevronDown} onPress={() => setIsChoosing(true)} />
      </Row>
      {isChoosing && (
        <Suspense>
          <AreaSheet area={area} onChoose={choose} onClose={() => setIsChoosing(false)} />
        </Suspense>
      )}
    </Column>
  );
}
