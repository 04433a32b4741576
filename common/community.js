export const NOT_ADVICE = 'General information, not legal advice.';
export const CASE_OUTCOMES = 'Case outcomes';
export const REPORTS_THAT_HIDE = 3;

export const ARTICLE_KINDS = { news: 'News', guide: 'Guide', faq: 'FAQ' };
