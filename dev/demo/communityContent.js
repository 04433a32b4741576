// Every post, case and rule here is fictional.

const TENANCY = { practiceArea: 'Landlord and Tenant', jurisdiction: 'Illinois' };

export const DEMO_POSTS = [
  {
    ...TENANCY,
    daysAgo: 44,
    title: 'No heat for nine days. Can I hold back rent?',
    body: 'I have called the management company four times and nobody comes.',
    answer:
      'Do not simply stop paying, since that can start an eviction. Send a dated written notice first, and keep a log of indoor temperatures.',
  },
  {
    daysAgo: 23,
    practiceArea: 'Intellectual Property',
    jurisdiction: 'California',
    title: 'A shop is selling my illustration on tote bags',
    body: 'I posted it online last year and never licensed it. Where do I start?',
    answer:
      'Save copies of their listing and of your original with its date. Then look into registering the work, which affects what you can claim.',
  },
  {
    daysAgo: 16,
    type: 'discussion',
    title: 'What do you wish you had brought to your first consultation?',
    body: 'Mine is next week and I want to make the half hour count.',
    reply: 'A one-page timeline. We spent ten minutes just working out what happened when.',
  },
  {
    ...TENANCY,
    daysAgo: 9,
    isAnonymous: true,
    title: 'Can my landlord keep my deposit for repainting?',
    body: 'I moved out after four years and left the place clean. Six weeks later I have no deposit, only a text saying that the walls needed paint.',
    answer:
      'Repainting after four years is usually ordinary wear, which a deposit does not cover. Ask in writing for an itemised list with receipts, and keep your move-out photos.',
    reply: 'A short letter by certified mail got mine back within a week.',
  },
  {
    daysAgo: 3,
    type: 'discussion',
    title: 'Erase any debt in 24 hours, guaranteed',
    body: 'Message me for the one form that banks do not want you to know about.',
    report: 'This is an advert, and it looks like a scam.',
  },
  {
    ...TENANCY,
    daysAgo: 2,
    title: 'How much notice does a landlord need before coming in?',
    body: 'Mine has let himself in twice this month while I was at work.',
  },
  {
    ...TENANCY,
    daysAgo: 1,
    title: 'My roommate left. Do I owe the whole rent?',
    body: 'We both signed the lease, and it has five months to run.',
  },
];

export const DEMO_ARTICLES = [
  {
    daysAgo: 20,
    kind: 'faq',
    title: 'Is a question in Q&A confidential?',
    summary: 'No. Here is what to leave out, and where to say it instead.',
    practiceAreas: [],
    bodyMarkdown:
      'Every member can read Q&A, and an answer does not make its author your lawyer.\n\nLeave out names, addresses and admissions. For advice on your own facts, [book a consultation](/find).',
  },
  {
    daysAgo: 12,
    kind: 'guide',
    title: 'Getting your security deposit back',
    summary: 'Three steps that settle most disputes before they reach a court.',
    practiceAreas: ['Landlord and Tenant'],
    bodyMarkdown: `A deposit covers **unpaid rent and damage**. It does not usually cover ordinary wear.

## What to do

1. Gather your lease, your photos and proof of what you paid.
2. Ask in writing for the money or an itemised list.
3. If you hear nothing, consider small claims court.

> Deadlines differ by state, and sometimes by city. Check yours before you write.

## Wear or damage?

| Usually wear | Usually damage |
| --- | --- |
| Faded paint | Holes in a door |
| Worn carpet | Burns and pet stains |`,
  },
  {
    daysAgo: 6,
    kind: 'news',
    title: 'Example County opens an evening small claims court',
    summary: 'Hearings will run until 8 PM on Tuesdays during a six-month trial.',
    practiceAreas: ['Litigation', 'Consumer Protection'],
    bodyMarkdown:
      'The court hopes that fewer people will lose by default because they could not leave work.\n\n*This story is fictional.*',
  },
  {
    daysAgo: 2,
    kind: 'news',
    title: 'Tenants win back deposits kept for routine cleaning',
    summary: 'A flat cleaning fee in the lease did not excuse the landlord from itemising.',
    practiceAreas: ['Landlord and Tenant'],
    tags: ['Case outcomes'],
    bodyMarkdown:
      'In *Doe v. Example Properties*, 41 former tenants recovered their deposits with interest.\n\n*This case is fictional.*',
  },
];
