const DEGREES = '([+-]?\\d+(?:[.,]\\d+)?) ?°? ?';
const PAIR = new RegExp(`^\\(?${DEGREES}([NS])?(?: ?[,;] ?| )${DEGREES}([EW])?\\)?$`);

const signed = (degrees, side) => {
  const value = Number(degrees.replace(',', '.'));
  return side === 'S' || side === 'W' ? -Math.abs(value) : value;
};

/** `{lat, lng}` from a pair as maps copy it, such as "40.71, -74.01" or "40.71° N 74.01° W". */
export function parseCoordinates(text) {
  const pair = text.trim().toUpperCase().replace(/\s+/g, ' ').replace(/[−–]/g, '-');
  // "40,71" is more likely one number than two.
  const match = /^[+-]?\d+,\d+$/.test(pair) ? null : PAIR.exec(pair);
  return match && { lat: signed(match[1], match[2]), lng: signed(match[3], match[4]) };
}

export const formatCoordinates = ({ lat, lng }) => (lat === null ? '' : `${lat}, ${lng}`);
