export const MAX_DOCUMENT_CHARACTERS = 100_000;
export const MAX_DOCUMENT_NAME = 255;

/** Media types by file extension. Drafts are exported as any of them; PDF and DOCX are also read. */
export const DOCUMENT_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  txt: 'text/plain',
};

/** A document's name as a file name that every system accepts. */
export const fileNameFor = (name, format) =>
  `${name.replace(/\.(pdf|docx|txt)$/i, '').replace(/[/\\:*?"<>|]/g, '-')}.${format}`;
