const REFERS_BACK =
  /^(?:and|but|what about|how about|are you sure|(?:does|did|is|was|would) th(?:at|is))\b|\bth(?:at|is|ose|ese) (?:case|rule|test|statute|section|holding|decision|standard|clause)s?\b|\bthe (?:dissent|majority)\b/i;

/** The words to search for. A follow-up such as "Is that so?" borrows the question it follows. */
export function topicOf({ text, history }) {
  if (!REFERS_BACK.test(text)) return text;
  const followed = history.find(({ question }) => !REFERS_BACK.test(question));
  return followed ? `${followed.question} ${text}` : text;
}
