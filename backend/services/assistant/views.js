export const sealJson = ({ cipher }, value) => value && cipher.seal(JSON.stringify(value));

export const openJson = ({ cipher }, sealed) => JSON.parse(cipher.open(sealed));

export const sessionView = (context, { title, draft, ...session }) => ({
  ...session,
  title: context.cipher.open(title) ?? `New ${session.mode} session`,
  draft: openJson(context, draft),
});

export const turnView = (context, { content, details, position, heardAt, ...turn }) => ({
  ...turn,
  content: context.cipher.open(content),
  ...(turn.role === 'assistant' && { sources: [], citations: [], quotations: [], reading: null }),
  ...openJson(context, details),
});
