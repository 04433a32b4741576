import { documentPath } from '../../hooks/useDocuments';

/** Where a passage of a document, or of an authority in the library, is read. */
export const passageAddress = ({ documentId, authorityId, start, end }) =>
  `${documentId ? documentPath(documentId) : `/library/${authorityId}`}?start=${start}&end=${end}`;
