import { Column } from '../../components/Layout';
import { useCitationSheet } from '../citeCheck/CitationSheet';
import { CitationSummary } from '../citeCheck/CitationSummary';
import { MarkedCitations } from '../citeCheck/MarkedCitations';

/** A text with each citation's status in place and a count of them below. A tap explains one. */
export function CheckedText({ text, citations, renderBetween }) {
  const { explain, sheet } = useCitationSheet(text);
  return (
    <Column>
      <MarkedCitations
        text={text}
        citations={citations}
        renderBetween={renderBetween}
        onPress={explain}
      />
      <CitationSummary citations={citations} />
      {sheet}
    </Column>
  );
}
