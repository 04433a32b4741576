export const toggled = (values, value) =>
  values.includes(value) ? values.filter((each) => each !== value) : [...values, value];

/** The parts on one line, leaving out the falsy ones. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
