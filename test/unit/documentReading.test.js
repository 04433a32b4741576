import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readUpload } from '../../backend/services/documents/reading/readUpload.js';
import { mendWords } from '../../backend/services/documents/reading/words.js';
import { makeDocx, makePdf, paragraph, run, scannedPage } from '../support/documentFiles.js';

const readDocx = (...parts) => readUpload({ format: 'docx', bytes: makeDocx(...parts) });
const readPdf = async (...pages) => readUpload({ format: 'pdf', bytes: await makePdf(pages) });

const set = (name, value) => `<w:${name} w:val="${value}"/>`;
const level = (depth, format, pattern, more = set('start', 1)) =>
  `<w:lvl w:ilvl="${depth}">${more}${set('numFmt', format)}${set('lvlText', pattern)}</w:lvl>`;
const definition = (id, ...levels) =>
  `<w:abstractNum w:abstractNumId="${id}">${levels.join('')}</w:abstractNum>`;
const list = (id, definitionId, more = '') =>
  `<w:num w:numId="${id}">${set('abstractNumId', definitionId)}${more}</w:num>`;
const inList = (id, depth) => `<w:numPr>${set('ilvl', depth)}${set('numId', id)}</w:numPr>`;

const CLAUSES =
  definition(
    0,
    level(0, 'decimal', '%1.', set('start', 7)),
    level(1, 'decimal', '%1.%2'),
    level(2, 'lowerLetter', '(%3)'),
  ) + list(1, 0);

async function labels(properties, parts) {
  const { text } = await readDocx(
    properties.map((each) => paragraph('x', each)),
    parts,
  );
  return text.split('\n\n').map((line) => line.slice(0, -2));
}

test('clause numbers count on, and restart under a new parent', async () => {
  assert.deepEqual(
    await labels(
      [0, 1, 2, 2, 1, 2, 0, 2, 1].map((depth) => inList(1, depth)),
      { numbering: CLAUSES },
    ),
    ['7.', '7.1', '(a)', '(b)', '7.2', '(a)', '8.', '(a)', '8.2'],
  );
});

for (const [format, start, expected] of [
  ['decimalZero', 7, '07'],
  ['upperRoman', 49, 'XLIX'],
  ['lowerRoman', 4, 'iv'],
  ['upperLetter', 26, 'Z'],
  ['lowerLetter', 28, 'bb'],
  ['russianLower', 3, 'в'],
  ['ordinal', 22, '22nd'],
  ['cardinalText', 21, 'Twenty-one'],
  ['ordinalText', 12, 'Twelfth'],
  ['lowerLetter', 2_000_000_000, '2000000000'],
]) {
  test(`${start} in the format ${format} is ${expected}`, async () => {
    const numbering = definition(0, level(0, format, '%1', set('start', start))) + list(1, 0);
    assert.deepEqual(await labels([inList(1, 0)], { numbering }), [expected]);
  });
}

test('lists share a count unless one restarts it', async () => {
  const restart = `<w:lvlOverride w:ilvl="0">${set('startOverride', 1)}</w:lvlOverride>`;
  const numbering = CLAUSES + list(2, 0) + list(3, 0, restart);
  assert.deepEqual(
    await labels(
      [1, 2, 3, 3].map((id) => inList(id, 0)),
      { numbering },
    ),
    ['7.', '8.', '1.', '2.'],
  );
});

test('numbers come through styles, their ancestors and list styles, and can be switched off', async () => {
  const from = (style, more = '') => set('start', 1) + set('pStyle', style) + more;
  const uses = (id) => `<w:pPr><w:numPr>${set('numId', id)}</w:numPr></w:pPr>`;
  const style = (id, content) => `<w:style w:styleId="${id}">${content}</w:style>`;
  const parts = {
    numbering: [
      definition(
        0,
        level(0, 'upperRoman', 'Article %1', from('Article')),
        level(1, 'decimalZero', 'Section %1.%2', from('Section', '<w:isLgl/>')),
      ),
      definition(1, set('numStyleLink', 'Outline')),
      list(1, 0),
      list(2, 1),
    ].join(''),
    styles: [
      style('Outline', uses(1)),
      style('Article', uses(2)),
      style('Section', set('basedOn', 'Article')),
      style('House', set('basedOn', 'Section')),
      style('Loop', set('basedOn', 'Loop')),
    ].join(''),
  };
  const styled = ['Article', 'Article', 'Section', 'House', 'Loop'].map((id) => set('pStyle', id));
  assert.deepEqual(await labels([...styled, styled[0] + inList(0, 0)], parts), [
    'Article I',
    'Article II',
    'Section 2.01',
    'Section 2.02',
    '',
    '',
  ]);
});

test('tables, notes, text boxes, content controls, fields and headers are all read, once', async () => {
  const cell = (text) => `<w:tc>${paragraph(text)}</w:tc>`;
  const box = `<w:txbxContent>${paragraph('Boxed')}</w:txbxContent>`;
  const { text, notices } = await readDocx(
    [
      paragraph(
        `${run('Rent')}<w:r><w:footnoteReference w:id="5"/><w:endnoteReference w:id="2"/></w:r>`,
      ),
      `<w:tbl><w:tr>${cell('Year')}${cell('Sum')}</w:tr><w:tr>${cell('1')}${cell('$900')}</w:tr></w:tbl>`,
      paragraph(
        `<w:r><mc:AlternateContent><mc:Choice>${box}</mc:Choice><mc:Fallback>${box}</mc:Fallback></mc:AlternateContent></w:r>`,
      ),
      `<w:sdt><w:sdtContent>${paragraph('Smith &amp; Sons, con\ufb01\u00addential')}</w:sdtContent></w:sdt>`,
      paragraph(
        `<w:r><w:sym w:font="Symbol" w:char="F0B3"/><w:instrText> REF _Ref1 </w:instrText></w:r>${run('7.2')}`,
      ),
    ],
    {
      footnotes: `<w:footnote w:id="5">${paragraph('Before tax.')}</w:footnote>`,
      endnotes: `<w:endnote w:id="2">${paragraph('See the plan.')}</w:endnote>`,
      header: paragraph('Privileged'),
    },
  );
  assert.deepEqual(text.split('\n\n'), [
    'Rent[1][i]',
    '[1] Before tax.',
    '[i] See the plan.',
    'Year | Sum\n1 | $900',
    'Boxed',
    'Smith & Sons, confidential',
    '≥7.2',
    'Privileged',
  ]);
  assert.deepEqual(notices, []);
});

test('tracked changes are read as accepted, and a deleted clause gives up its number', async () => {
  const deleted = (text) => `<w:del><w:r><w:delText>${text}</w:delText></w:r></w:del>`;
  const { text, notices } = await readDocx(
    [
      paragraph(
        `${run('Pay in ')}${deleted('60')}<w:ins>${run('30')}</w:ins>${run(' days.')}`,
        inList(1, 1),
      ),
      paragraph(deleted('No refunds.'), `${inList(1, 1)}<w:rPr><w:del/></w:rPr>`),
      paragraph(`<w:moveTo>${run('Moved.')}</w:moveTo>`, inList(1, 1)),
      paragraph(`<w:moveFrom>${run('Moved.')}</w:moveFrom>`),
      `<w:tbl><w:tr><w:trPr><w:del/></w:trPr><w:tc>${paragraph('Old row')}</w:tc></w:tr></w:tbl>`,
    ],
    { numbering: CLAUSES },
  );
  assert.equal(text, '7.1 Pay in 30 days.\n\n7.2 Moved.');
  assert.match(notices.join(), /tracked changes/);
});

test('whatever is left out of a DOCX is named', async () => {
  const { text, notices } = await readDocx(
    paragraph(`${run('Shown')}<w:r><w:rPr><w:vanish/></w:rPr><w:t>Unseen</w:t></w:r>
      <w:r><w:commentReference/><w:instrText> LISTNUM </w:instrText></w:r>`),
  );
  assert.equal(text, 'Shown');
  assert.match(notices.join(), /comments.*hidden text.*LISTNUM/);
});

test("a PDF's wrapped lines are joined, and its paragraphs and short lines are not", async () => {
  const clause = 'The tenant shall keep the premises in good repair at all times. '
    .repeat(5)
    .trim();
  const text = `Dana Reed\n12 Elm Street\n\n${clause}\n\n${clause}`;
  assert.equal((await readPdf(text)).text, text);
});

test('a word divided at the end of a line is mended, and a real hyphen stays', async () => {
  const { text } = await readPdf('This is confi-\ndential for forty-\nfive days.');
  assert.equal(text, 'This is confidential for forty-five days.');
});

test('a brief reads on over its line numbers, stamps, page numbers and footnotes', async () => {
  const opening = 'The landlord kept the whole of the deposit and gave the tenant no account of';
  const page = (number, words, note) => (pdf) => {
    for (let line = 1; line <= 28; line += 1) pdf.text(String(line), 40, 50 + 22 * line);
    pdf.text(`Case 1:27-cv-100 Page ${number} of 3`, 90, 20).text(words, 90, 72);
    if (note) pdf.fontSize(7).text('1', 90, 600).fontSize(12).text(note, 96, 600);
    pdf.text(`- ${number} -`, 300, 700);
  };
  const { text } = await readPdf(page(1, opening, 'A note.'), page(2, 'it.'), page(3, 'End.'));
  assert.equal(text, `${opening} it.\n\n1 A note.\n\nEnd.\n\nCase 1:27-cv-100 Page 1 of 3`);
});

test('headings and rows that look alike on each page all stay', async () => {
  const page = (number) => (pdf) => {
    pdf.text(`Exhibit ${number}`, 72, 72);
    for (const down of [120, 134])
      pdf.text('Rent for the month', 72, down).text(`${number},000`, 500, down);
  };
  const { text } = await readPdf(page(1), page(2), page(3));
  assert.match(
    text,
    /Exhibit 2\n\nRent for the month 2,000\nRent for the month 2,000\n\nExhibit 3/,
  );
});

test('a typeset document has even its rare words mended', async () => {
  const { text } = await readPdf(
    `${'confi-\ndential '.repeat(5)}cam-\npaign, well-\npleaded, well`,
  );
  assert.match(text, /campaign, well-pleaded/);
});

test('struck-through words are left out, and a drop-down gives its choice', async () => {
  const { text, notices } = await readDocx(
    paragraph(`<w:r><w:rPr><w:strike/></w:rPr><w:t>Ohio</w:t></w:r>
      <w:ddList>${set('result', 1)}${set('listEntry', 'Iowa')}${set('listEntry', 'Utah')}</w:ddList>`),
  );
  assert.equal(text, 'Utah');
  assert.match(notices.join(), /struck-through/);
});

test('a NUL that stands for a ligature becomes its letters', () => {
  assert.deepEqual(mendWords('con\0den\0al, confi\0dential\0 o\0cer \0 zy\0x'), {
    text: 'confidential, confidential officer  zyx',
    doubtful: 1,
  });
});

test('scanned pages are named, stamped or not, and blank or short pages are not', async () => {
  const stamped = (pdf) => scannedPage(pdf).text('Case 1:27-cv-100 Document 4 Page 4', 72, 20);
  const { notices } = await readPdf(
    'Terms',
    scannedPage,
    '',
    stamped,
    'Exhibit A',
    ...Array(4).fill(scannedPage),
  );
  assert.match(notices.join(), /^Pages 2, 4 and 6–9 could not be read/);
});

test('a note on letterhead and a scan with recognised text are read', async () => {
  const note = 'Please find our cheque enclosed.';
  const { text, notices } = await readPdf(
    (pdf) => scannedPage(pdf).text(note, 72, 300),
    (pdf) => scannedPage(pdf).addContent('3 Tr').text('Receipt', 72, 20),
  );
  assert.deepEqual([text, notices], [`${note}\n\nReceipt`, []]);
});

test("a PDF form's answers are read", async () => {
  const { text } = await readPdf((pdf) =>
    pdf.text('Application').initForm().formText('Tenant', 72, 120, 200, 20, { value: 'Dana Reed' }),
  );
  assert.equal(text, 'Application\n\nTenant: Dana Reed');
});

test('Japanese in a font that the PDF only names is read', async () => {
  const { text } = await readPdf((pdf) => {
    const BaseFont = 'HeiseiMin-W3';
    const CIDSystemInfo = { Registry: Object('Adobe'), Ordering: Object('Japan1'), Supplement: 2 };
    const FontDescriptor = { Type: 'FontDescriptor', FontName: BaseFont, Flags: 6 };
    const DescendantFonts = [
      { Type: 'Font', Subtype: 'CIDFontType0', BaseFont, CIDSystemInfo, FontDescriptor },
    ];
    pdf.page.fonts.J = pdf.ref({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont,
      Encoding: 'UniJIS-UCS2-H',
      DescendantFonts,
    });
    pdf.page.fonts.J.end();
    pdf.addContent('BT /J 12 Tf 72 100 Td <59517d04> Tj ET');
  });
  assert.equal(text, '契約');
});
