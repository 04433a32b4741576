/** Where a passage of a document, or of an authority in the library, is read. */
export function passageAddress({ documentId, authorityId, start, end }) {
  const reader = documentId ? `/documents/${documentId}` : `/library/${authorityId}`;
  return `${reader}?start=${start}&end=${end}`;
}
