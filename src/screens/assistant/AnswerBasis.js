import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useState } from 'react';
import { pluralise } from '../../../common/text.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Heading, Hint, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles, radii, spacing, TOUCH_SIZE } from '../../styles/theme';
import { passageAddress } from '../../utils/passageAddress';

function PassageLink({ title, excerpt, ...place }) {
  return (
    <Touchable to={passageAddress(place)} style={useStyles().link}>
      <Column gap="none" grow>
        {title && <Text variant="label">{title}</Text>}
        <Hint numberOfLines={2}>{excerpt.replace(/\s+/g, ' ')}</Hint>
      </Column>
      <Icon icon={chevronRight} tone="secondary" />
    </Touchable>
  );
}

function Sources({ sources }) {
  return (
    <Column gap="sm">
      <Heading variant="label">Sources</Heading>
      {sources.map(({ id, number, title, citation, passage, start, end }) => (
        <PassageLink
          key={number}
          title={`[${number}] ${title}, ${citation}`}
          excerpt={passage.slice(0, 240)}
          authorityId={id}
          start={start}
          end={end}
        />
      ))}
    </Column>
  );
}

function PartsRead({ documentId, name, length, parts }) {
  const [isOpen, setIsOpen] = useState(false);
  const read = parts.reduce((sum, { start, end }) => sum + end - start, 0);
  const percent = Math.max(1, Math.floor((100 * read) / length));
  return (
    <Column gap="sm">
      <Banner
        tone="warning"
        title="Only part of the document was read"
        message={`${name} is too long for the model. It read ${pluralise(parts.length, 'part')}, about ${percent}% of the text, so it may have missed something.`}
      >
        <Button
          kind="plain"
          label={isOpen ? 'Hide the parts' : 'Show the parts'}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Banner>
      {isOpen &&
        parts.map(({ opening, ...part }) => (
          <PassageLink key={part.start} excerpt={`${opening}…`} documentId={documentId} {...part} />
        ))}
    </Column>
  );
}

/** What the model was shown: the library's passages, and how much of the document. */
export function AnswerBasis({ turn: { sources, hasNoSources, reading } }) {
  return (
    <>
      {hasNoSources && (
        <Banner
          tone="warning"
          title="No sources"
          message="The library has nothing on point, so this comes from the model's memory alone."
        />
      )}
      {sources.length > 0 && <Sources sources={sources} />}
      {reading?.isWhole && <Hint>{`Based on ${reading.name}`}</Hint>}
      {reading?.isWhole === false && <PartsRead {...reading} />}
      {reading?.notices.length > 0 && <Banner tone="warning" message={reading.notices.join(' ')} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
