const CROSS_REFERENCE = /(?:\w|(?:section|paragraph|clause)s?\s)(?:\(\w+\))*$/;

/** The label after "(b)" or "(2)". "(i)", "(v)" and "(x)" may be numerals, so they end nothing. */
function nextLabel(label) {
  if (/^\d+$/.test(label)) return String(Number(label) + 1);
  if (label.length > 1 || /[ivx]/i.test(label)) return null;
  return String.fromCharCode(label.charCodeAt(0) + (/[huw]/i.test(label) ? 2 : 1));
}

function labelIndex(text, label) {
  let at = -1;
  do at = text.indexOf(`(${label})`, at + 1);
  while (at > 0 && CROSS_REFERENCE.test(text.slice(Math.max(0, at - 30), at)));
  return at;
}

/** Whether a section's text has a subsection such as ['b', '2', 'A'], each within the last. */
function hasSubsection(text, [label, ...deeper]) {
  if (!label) return true;
  const start = labelIndex(text, label);
  if (start < 0) return false;
  const next = nextLabel(label);
  const end = next ? text.indexOf(`\n(${next})`, start) : -1;
  return hasSubsection(text.slice(start + label.length + 2, end < 0 ? undefined : end), deeper);
}

/** The cited subsection that a section lacks, if any. `further` ones go on from a part of the first. */
export function missingSubsection(text, first, further) {
  const continues = (labels) =>
    first.some((_, depth) => hasSubsection(text, [...first.slice(0, depth), ...labels]));
  const missing = hasSubsection(text, first) ? further.find((each) => !continues(each)) : first;
  return missing && `(${missing.join(')(')})`;
}
