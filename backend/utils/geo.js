const EARTH_RADIUS_KM = 6371;

const radians = (degrees) => (degrees * Math.PI) / 180;

export function haversineKm(from, to) {
  const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const share =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, share)));
}

/** About how many degrees a distance spans, north to south and east to west, at a latitude. */
export function degreesAround(lat, km) {
  const degrees = km / EARTH_RADIUS_KM / radians(1);
  return { lat: degrees, lng: Math.min(180, degrees / Math.cos(radians(lat))) };
}

/** Straight lines between such points order places as haversine does, and can be indexed. */
export function unitSpherePoint({ lat, lng }) {
  const ring = Math.cos(radians(lat));
  return [ring * Math.cos(radians(lng)), ring * Math.sin(radians(lng)), Math.sin(radians(lat))];
}

export const unitSphereChord = (km) => 2 * Math.sin(Math.min(km / EARTH_RADIUS_KM, Math.PI) / 2);
