import { Document, Footer, Packer, PageNumber, Paragraph, Tab, TextRun } from 'docx';
import { INDENT, layOut, PAGE, PARAGRAPH_GAP, TYPE } from './layout.js';

const twips = (points) => points * 20;
const halfPoints = (points) => points * 2;

const toParagraph = ({ runs, label, depth, isTitle, endsParagraph, keepsWithNext }) =>
  new Paragraph({
    children: [
      ...(label ? [new TextRun({ bold: label.bold, children: [label.text, new Tab()] })] : []),
      ...runs.map((run) => new TextRun(run)),
    ],
    keepNext: keepsWithNext,
    widowControl: true,
    ...(label && { indent: { left: twips(INDENT * depth), hanging: twips(INDENT) } }),
    ...(isTitle
      ? { heading: 'Title' }
      : { spacing: { after: endsParagraph ? twips(PARAGRAPH_GAP) : 0 } }),
  });

export function write({ name, text }) {
  const pageNumber = new TextRun({
    size: halfPoints(TYPE.footer),
    children: ['Page ', PageNumber.CURRENT, ' of ', PageNumber.TOTAL_PAGES],
  });
  return Packer.toBuffer(
    new Document({
      title: name,
      styles: {
        default: {
          document: { run: { font: 'Times New Roman', size: halfPoints(TYPE.body) } },
          title: {
            run: { size: halfPoints(TYPE.title) },
            paragraph: { alignment: 'center', spacing: { after: twips(2 * PARAGRAPH_GAP) } },
          },
        },
      },
      sections: [
        {
          properties: { page: { size: { width: twips(PAGE.width), height: twips(PAGE.height) } } },
          footers: {
            default: new Footer({
              children: [new Paragraph({ alignment: 'center', children: [pageNumber] })],
            }),
          },
          children: layOut(text).map(toParagraph),
        },
      ],
    }),
  );
}
