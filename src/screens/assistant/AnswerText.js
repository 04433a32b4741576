import { useLinkTo } from '@react-navigation/native';
import { Fragment } from 'react';
import { findBlanks } from '../../../common/drafts.js';
import { Text } from '../../components/Text';
import { useColors } from '../../styles/theme';
import { passageAddress } from '../../utils/passageAddress';
import { InlineMark } from '../citeCheck/MarkedCitations';
import { CheckedText } from './CheckedText';

const quotationMarks = ({ quotations, reading }) =>
  quotations.map(({ start, end, foundIn }) => ({
    start,
    end,
    to: foundIn && passageAddress(foundIn),
    fault: !foundIn && (reading ? 'Not found in the document' : 'Not found in the sources'),
  }));

function sourceMarks({ content, sources, hasNoSources }) {
  if (sources.length === 0 && !hasNoSources) return [];
  return Array.from(content.matchAll(/\[(\d{1,2})\]/g), ({ 0: mark, 1: number, index }) => {
    const source = sources[number - 1];
    return {
      start: index,
      end: index + mark.length,
      to: source && passageAddress({ ...source, authorityId: source.id }),
      fault: !source && 'No such source',
    };
  });
}

const headingMarks = ({ content, headings = [] }) =>
  Array.from(content.matchAll(/.+/g))
    .filter(([line]) => headings.includes(line) && !/["“[]/.test(line))
    .map(({ 0: line, index }) => ({ start: index, end: index + line.length, isHeading: true }));

function marksOf(turn) {
  const blanks = turn.mode === 'draft' ? findBlanks(turn.content) : [];
  const marks = [];
  const all = [...quotationMarks(turn), ...sourceMarks(turn), ...blanks, ...headingMarks(turn)];
  for (const mark of all.sort((a, b) => a.start - b.start)) {
    if (mark.start >= (marks.at(-1)?.end ?? 0)) marks.push(mark);
  }
  return marks;
}

function Mark({ to, fault, isHeading, text }) {
  const linkTo = useLinkTo();
  const { marked } = useColors();
  if (isHeading) return <Text variant="strong">{text}</Text>;
  if (to) return <InlineMark text={text} tone="info" onPress={() => linkTo(to)} />;
  if (!fault) return <Text style={{ backgroundColor: marked }}>{text}</Text>;
  return (
    <Text tone="error">
      {text}
      <Text variant="label" tone="error">{` [${fault}]`}</Text>
    </Text>
  );
}

/** A finished answer, with its citations, quotations, source numbers and blanks marked in place. */
export function AnswerText({ turn }) {
  const { content, citations } = turn;
  const marks = marksOf(turn);

  function renderBetween(from, to) {
    const within = marks.filter(({ start, end }) => end > from && start < to);
    const slice = (start, end) => content.slice(Math.max(start, from), Math.min(end, to));
    return (
      <>
        {within.map((mark, index) => (
          <Fragment key={mark.start}>
            {slice(within[index - 1]?.end ?? from, mark.start)}
            <Mark {...mark} text={slice(mark.start, mark.end)} />
          </Fragment>
        ))}
        {slice(within.at(-1)?.end ?? from, to)}
      </>
    );
  }

  return <CheckedText text={content} citations={citations} renderBetween={renderBetween} />;
}
