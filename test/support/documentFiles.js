import { buffer } from 'node:stream/consumers';
import { strToU8, zipSync } from 'fflate';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { fileForm } from './http.js';

export const upload = async (lawyer, bytes, name = 'Contract') =>
  lawyer.post('/documents', fileForm(await bytes, name));

/** A PDF with a page for each of `pages`: its text, or a function that draws it. */
export function makePdf(pages, options) {
  const pdf = new PdfDocument({ autoFirstPage: false, ...options });
  for (const page of pages) {
    pdf.addPage();
    if (typeof page === 'string') pdf.text(page);
    else page(pdf);
  }
  pdf.end();
  return buffer(pdf);
}

const SCAN = await sharp({ create: { width: 85, height: 110, channels: 3, background: 'beige' } })
  .jpeg()
  .toBuffer();

export const scannedPage = (pdf) => pdf.image(SCAN, 0, 0, { width: 612 });

const SCHEMAS = 'http://schemas.openxmlformats.org';

const links = (targets) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
    .map(
      ([kind, path]) =>
        `<Relationship Id="${kind}" Type="${SCHEMAS}/officeDocument/2006/relationships/${kind}" Target="${path}"/>`,
    )
    .join('')}</Relationships>`;

const wordXml = (root, content) =>
  `<?xml version="1.0"?><w:${root} xmlns:w="${SCHEMAS}/wordprocessingml/2006/main">${content}</w:${root}>`;

/** A DOCX from the XML of its body, and of other `parts` such as numbering and footnotes. */
export function makeDocx(body, parts = {}) {
  const kinds = Object.keys(parts);
  const files = [
    [
      '[Content_Types].xml',
      `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`,
    ],
    ['_rels/.rels', links([['officeDocument', 'word/document.xml']])],
    ['word/document.xml', wordXml('document', `<w:body>${[body].flat().join('')}</w:body>`)],
    ['word/_rels/document.xml.rels', links(kinds.map((kind) => [kind, `${kind}1.xml`]))],
    ...kinds.map((kind) => [`word/${kind}1.xml`, wordXml(kind, parts[kind])]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)]))));
}

export const run = (text) => `<w:r><w:t xml:space="preserve">${text}</w:t></w:r>`;

/** A paragraph of text, or of runs that are already XML. */
export const paragraph = (content, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr>${content.startsWith('<') ? content : run(content)}</w:p>`;

export const SUPPLY_AGREEMENT = `SUPPLY AGREEMENT

This Supply Agreement is made between Núñez Timber LLC (the "Supplier") and Birch Homes Inc. (the "Buyer").

1. Term

1.1 This Agreement begins on March 1, 2027 and continues for three years unless sooner terminated.

1.2 It then extends automatically for successive periods of one year.

2. Price

2.1 The Buyer shall pay each invoice within 30 days. Overdue sums bear interest at 1% per month.

2.2 The Buyer's accountant may examine the Supplier's books during business hours.

3. Risk

3.1 In no event shall either party be liable for indirect or consequential loss.

3.2 Neither party is responsible for a delay caused by flood, war or any other act of God.

4. Secrecy

4.1 These duties do not apply to information that:
(a) is in the public domain; or
(b) was developed independently by the recipient.

5. General

5.1 Neither party may transfer its rights under this Agreement without the other's consent.

5.2 This Agreement is construed in accordance with the laws of the State of Oregon.`;
