export const sessionView = (context, { title, draft, ...session }) => ({
  ...session,
  title: context.cipher.open(title) ?? `New ${session.mode} session`,
  draft: context.cipher.openJson(draft),
});

export const turnView = (context, { content, details, position, heardAt, ...turn }) => ({
  ...turn,
  content: context.cipher.open(content),
  ...(turn.role === 'assistant' && { sources: [], citations: [], quotations: [], reading: null }),
  ...context.cipher.openJson(details),
});
