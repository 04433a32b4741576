import escapeHtml from 'escape-html';

const NAVY = '#1E3A5F';

const paragraph = (text, style = '') =>
  `<p style="margin:0 0 16px;${style}">${escapeHtml(text)}</p>`;

const button = ({ label, url }) =>
  `<p style="margin:24px 0"><a href="${escapeHtml(url)}" style="display:inline-block;padding:12px 24px;border-radius:8px;background:${NAVY};color:#FFFFFF;font-weight:bold;text-decoration:none">${escapeHtml(label)}</a></p>`;

/** One mail as `{text, html}`. Every part is plain text; `action` is `{label, url}`. */
export function layOutMail({ heading, paragraphs, highlight, action, footnote }) {
  const text = [heading, ...paragraphs, highlight, `${action.label}: ${action.url}`, footnote]
    .filter(Boolean)
    .join('\n\n');

  const html = `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(heading)}</title></head>
<body style="margin:0;padding:24px 12px;background:#F5F7FA;color:${NAVY};font:16px/1.5 Helvetica,Arial,sans-serif">
<table role="presentation" align="center" cellspacing="0" style="width:100%;max-width:520px;background:#FFFFFF">
<tr><td style="padding:20px 24px;background:${NAVY};border-bottom:2px solid #C0C0C0;color:#FFFFFF;font-size:20px;font-weight:bold">Counselhall</td></tr>
<tr><td style="padding:24px 24px 8px">
<h1 style="margin:0 0 16px;font-size:20px">${escapeHtml(heading)}</h1>
${paragraphs.map((each) => paragraph(each)).join('\n')}
${highlight ? paragraph(highlight, 'padding:16px;border-radius:8px;background:#EDF1F7;font-size:24px;font-weight:bold;text-align:center') : ''}
${button(action)}
${paragraph(footnote, 'color:#606F86;font-size:14px')}
</td></tr>
</table>
</body>
</html>`;

  return { text, html };
}
