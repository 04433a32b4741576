import { useState } from 'react';
import { tidyLine } from '../../../common/text.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Detail } from '../../components/Detail';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Hint, Text } from '../../components/Text';
import { makeStyles, radii } from '../../styles/theme';
import { statusOf } from './statuses';

function Quotation({ text, quotation: { start, end, matches, passage }, address, onClose }) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.quotation}>
      <Detail
        label={matches ? 'Quoted, and found in the source' : 'Quoted as'}
        value={tidyLine(text.slice(start, end))}
      />
      {!matches && (
        <Detail
          label="Closest words in the source"
          value={passage ? tidyLine(passage.text) : 'Nothing like it was found.'}
        />
      )}
      {passage && (
        <Button
          kind="secondary"
          label="Open at this passage"
          to={`${address}?start=${passage.start}&end=${passage.end}`}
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
        <Quotation key={quotation.start} {...{ text, quotation, address, onClose }} />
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
  quotation: { padding: 12, borderRadius: radii.lg, backgroundColor: colors.page },
}));
