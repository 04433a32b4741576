const NOTE = 'This is a canned answer from the development stand-in.';

const block = (prompt, label) =>
  new RegExp(`BEGIN ${label} (\\w+)\\n([^]*)\\nEND ${label} \\1`).exec(prompt)?.[2];

const quotationFrom = (text) =>
  `“${/(?<!\S)\p{L}+(?:,? \p{L}+){5,24}(?![\p{L}'’-])/u.exec(text)?.[0] ?? text.slice(0, 80)}”`;

function fromSources(sources) {
  const points = [...sources.matchAll(/^(\[\d+\]) (.*)\n([^]*?)(?=^\[\d+\] |(?![^]))/gm)]
    .slice(0, 2)
    .map(([, number, name, passage]) => `- It says ${quotationFrom(passage)}. ${name} ${number}.`);
  return ['## Short answer', 'The library has **authority on point**.', ...points, NOTE];
}

function fromFacts(request) {
  const [title, ...facts] = request.split('\n');
  const clauses = facts.map((fact, index) => `${index + 1}. ${fact}`);
  return [`# ${title}`, ...clauses, NOTE, 'Signed: ____________________'];
}

function paragraphsFor(instructions, prompt) {
  const [draft, document, sources] = ['DRAFT', 'DOCUMENT', 'SOURCES'].map((label) =>
    block(prompt, label),
  );
  if (draft) return [draft, `Revised as asked: ${prompt.split('\n').at(-1)}`];
  if (instructions.includes('Draft it from')) return fromFacts(prompt.split('\n\n').at(-1));
  if (document) return [`The document says ${quotationFrom(document)}.`, NOTE];
  return sources ? fromSources(sources) : ['Confirm this point in a primary source.', NOTE];
}

/** An answer made from the prompt's own material, in Markdown as a real model's would be. */
export const cannedAnswer = (messages) =>
  paragraphsFor(messages[0].content, messages.at(-1).content).join('\n\n');
