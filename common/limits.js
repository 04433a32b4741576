/** Text limits count code points, so an emoji is one character on screen and on the server. */
export const TEXT_LIMITS = {
  email: 254,
  displayName: 80,
  city: 80,
  bio: 3000,
  jurisdiction: 80,
  barNumber: 40,
  language: 40,
  officeAddress: 300,
  payoutAccountId: 120,
  reason: 1000,
  search: 5000,
  summary: 1000,
  phone: 40,
  partyName: 200,
  review: 1000,
  sessionTitle: 100,
  assistantQuestion: 20_000,
  assistantAnswer: 100_000,
  shortFact: 500,
  longFact: 5000,
  message: 10_000,
  attachmentName: 255,
  citeCheck: 600_000,
  postTitle: 150,
  postBody: 5000,
  articleSummary: 300,
  articleBody: 50_000,
};

export const PAGE_SIZE = 20;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const FILE_TOO_LARGE = 'That file is larger than 10 MB.';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

/** The most citations, and the most quotations, in one cite check. */
export const MAX_CHECKED_ITEMS = 10_000;

export const ASSISTANT_TURNS_PER_DAY = 100;

export const MAX_COMPARED = 3;
export const MAX_LANGUAGES = 20;
export const MAX_OTHER_LICENCES = 20;
export const MAX_OTHER_PARTIES = 20;
export const MAX_PARTY_WORDS = 15;
export const MAX_FEE_CENTS = 1_000_000_000;
export const MAX_RADIUS_KM = 20_038;

export const SLOT_MINUTES = { min: 15, max: 120 };
export const MAX_WEEKLY_RANGES = 84;
export const MAX_BLOCKED_DATES = 730;
