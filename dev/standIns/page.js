const SECTIONS = {
  '/mail': 'Mailbox',
  '/payments': 'Payments',
  '/push': 'Push',
  '/model': 'Model',
};

const links = Object.entries(SECTIONS).map(([path, name]) => `<a href="${path}">${name}</a>`);

/** A form of radio buttons that posts `mode` to `action`. `modes` maps each value to its label. */
export const modeForm = (action, modes, current) => `<form method="post" action="${action}">
${Object.entries(modes)
  .map(
    ([mode, label]) =>
      `<label><input type="radio" name="mode" value="${mode}" ${mode === current ? 'checked' : ''}> ${label}</label>`,
  )
  .join('\n')}
<button>Save</button></form>`;

export const page = (title, body, head = '') => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} · Counselhall development</title>
${head}
<style>
  body { margin: 0; background: #f5f7fa; color: #1e3a5f; font: 16px/1.5 system-ui, sans-serif; }
  nav { display: flex; flex-wrap: wrap; gap: 8px 24px; padding: 16px 20px; background: #1e3a5f; }
  nav * { color: white; }
  main { max-width: 720px; margin: auto; padding: 0 16px 32px; overflow-wrap: anywhere; }
  section { margin: 16px 0; padding: 20px; border-radius: 16px; background: white; }
  h2 { margin: 0; font-size: 20px; }
  label { display: block; padding: 8px 0; }
  button { margin: 8px 8px 0 0; padding: 12px 20px; border: 0; border-radius: 8px; background: #1e3a5f; color: white; font: inherit; }
  table { width: 100%; text-align: left; }
</style>
<nav><b>Counselhall development</b>${links.join('')}</nav>
<main><h1>${title}</h1>${body}</main>
</html>`;
