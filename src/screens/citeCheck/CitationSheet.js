import { useState } from 'react';
import { squash, tidyLine } from '../../../common/text.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Detail } from '../../components/Detail';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Hint, Text } from '../../components/Text';
import { makeStyles, radii } from '../../styles/theme';
import { passageAddress } from '../../utils/passageAddress';
import { statusOf } from './statuses';

/** A text with the stretch marked in which it differs from another. */
function Difference({ text, from }) {
  const [words, others] = [text, from].map((each) => each.split(' '));
  const sharedAt = (place) => {
    const count = words.findIndex(
      (_, nth) => squash(words.at(place(nth))) !== squash(others.at(place(nth)) ?? ''),
    );
    return count < 0 ? words.length : count;
  };
  const first = sharedAt((nth) => nth);
  const last = Math.max(first, words.length - sharedAt((nth) => -1 - nth));
  return (
    <>
      {[...words.slice(0, first), ''].join(' ')}
      <Text variant="strong" style={useStyles().difference}>
        {words.slice(first, last).join(' ')}
      </Text>
      {['', ...words.slice(last)].join(' ')}
    </>
  );
}

function Quotation({ text, quotation: { start, end, matches, passage }, authority, onClose }) {
  const styles = useStyles();
  const quoted = tidyLine(text.slice(start, end));
  const closest = !matches && passage && tidyLine(passage.text);
  return (
    <Column gap="sm" style={styles.quotation}>
      <Detail
        label={matches ? 'Quoted, and found in the source' : 'Quoted as'}
        value={closest ? <Difference text={quoted} from={closest} /> : quoted}
      />
      {!matches && (
        <Detail
          label="Closest words in the source"
          value={
            closest ? <Difference text={closest} from={quoted} /> : 'Nothing like it was found.'
          }
        />
      )}
      {passage && (
        <Button
          kind="secondary"
          label="Open at this passage"
          to={passageAddress({ ...passage, authorityId: authority.id })}
          onPress={onClose}
        />
      )}
    </Column>
  );
}

function CitationSheet({ text, citation, onClose }) {
  const { authority, reason, quotations, unchecked } = citation;
  const { label, tone, icon } = statusOf(citation);
  const address = authority && `/library/${authority.id}`;
  return (
    <Sheet
      title={tidyLine(citation.text)}
      onClose={onClose}
      footer={address && <Button label="Read in the library" to={address} onPress={onClose} />}
    >
      {authority && <Text variant="strong">{authority.title}</Text>}
      <Banner tone={tone} icon={icon} title={label} message={reason} />
      {quotations.map((quotation) => (
        <Quotation key={quotation.start} {...{ text, quotation, authority, onClose }} />
      ))}
      {unchecked.length > 0 && (
        <Column gap="xs">
          <Text variant="label">Not checked</Text>
          {unchecked.map((point) => (
            <Hint key={point}>{`• ${point}`}</Hint>
          ))}
        </Column>
      )}
    </Sheet>
  );
}

/** `explain(citation)` opens the `sheet`, which says what the check of `text` found about it. */
export function useCitationSheet(text) {
  const [citation, explain] = useState(null);
  const sheet = citation && (
    <CitationSheet text={text} citation={citation} onClose={() => explain(null)} />
  );
  return { explain, sheet };
}

const useStyles = makeStyles((colors) => ({
  difference: { backgroundColor: colors.marked },
  quotation: { padding: 12, borderRadius: radii.lg, backgroundColor: colors.page },
}));
