export const toggled = (values, value) =>
  values.includes(value) ? values.filter((each) => each !== value) : [...values, value];
