/** About how many values a JSON text holds. Parsed, three bytes of "{}," take twenty times that. */
export const countValues = (json) =>
  json
    .replace(/\\./g, '')
    .replace(/"[^"]*"/g, '')
    .replace(/[^,[{]+/g, '').length;
