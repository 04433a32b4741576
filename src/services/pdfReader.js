/** A phone has no reader of the app's own, and its share sheet offers them. See the web twin. */
export const readPdf = null;
