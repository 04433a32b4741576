import chevronDown from '@iconify-icons/mdi/chevron-down';
import { useState } from 'react';
import { AreaSheet } from '../../components/AreaSheet';
import { Chip, RemovableChip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { Hint } from '../../components/Text';

/** The practice area that `useAreaGuess` read in the search text, and the ways to change it. */
export function AreaGuess({ guess: { isOffered, area, suggestions, choose } }) {
  const [isChoosing, setIsChoosing] = useState(false);
  if (!isOffered) return null;
  const isUnclear = !area && suggestions.length === 0;
  const invitation = isUnclear
    ? "We can't tell the practice area yet. Add a few details, or choose one."
    : 'Describing a problem? Try one of these areas.';
  return (
    <Column gap="sm" role="group" aria-label="Suggested practice areas">
      <Hint role="status">
        {area
          ? `Showing ${area} lawyers. Your words are not saved or shown to anyone.`
          : invitation}
      </Hint>
      <Row wrap>
        {area && <RemovableChip label={area} onRemove={() => choose(null)} />}
        {suggestions
          .filter((other) => other !== area)
          .map((other) => (
            <Chip key={other} label={other} onPress={() => choose(other)} />
          ))}
        <Chip
          label={isUnclear ? 'Choose an area' : 'Another area'}
          endIcon={chevronDown}
          onPress={() => setIsChoosing(true)}
        />
      </Row>
      {isChoosing && (
        <AreaSheet
          title="Choose a practice area"
          value={area}
          onChange={choose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Column>
  );
}
