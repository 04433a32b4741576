import { queryWords } from '../../backend/utils/searchWords.js';

// Everyone here is fictional.

const CHICAGO = {
  city: 'Chicago',
  jurisdiction: 'Illinois',
  timeZone: 'America/Chicago',
  lat: 41.88,
  lng: -87.63,
};
const NEW_YORK = {
  city: 'New York',
  jurisdiction: 'New York',
  timeZone: 'America/New_York',
  lat: 40.71,
  lng: -74.01,
};
const LOS_ANGELES = {
  city: 'Los Angeles',
  jurisdiction: 'California',
  timeZone: 'America/Los_Angeles',
  lat: 34.05,
  lng: -118.24,
};

export const demoEmail = ({ displayName }) =>
  `${queryWords(displayName).join('.')}@counselhall.test`;

export const DEMO_CLIENTS = ['Dana Whitfield', 'Owen Castellano', 'Leila Farrokh'].map(
  (displayName) => ({ displayName, city: CHICAGO.city, timeZone: CHICAGO.timeZone }),
);

export const DEMO_LAWYERS = [
  {
    ...CHICAGO,
    displayName: 'Marisol Núñez',
    practiceAreas: ['Landlord and Tenant', 'Consumer Protection'],
    languages: ['English', 'Spanish'],
    feeCents: 18_000,
    consultMinutes: 30,
    stars: [5, 5, 4],
    bio: 'I have spent twelve years helping tenants with withheld deposits, unsafe homes and evictions. You will leave our first call knowing your options and what each would cost.',
  },
  {
    ...CHICAGO,
    displayName: "Declan O'Neil",
    practiceAreas: ['Criminal Defense', 'Traffic'],
    feeCents: 25_000,
    consultMinutes: 45,
    stars: [5, 4],
    bio: 'A former public defender. I handle misdemeanours, DUI charges and record sealing.',
  },
  {
    ...CHICAGO,
    displayName: 'Priya Raghunathan',
    practiceAreas: ['Family', 'Estate Planning'],
    languages: ['English', 'Tamil'],
    feeCents: 30_000,
    consultMinutes: 60,
    stars: [5, 5],
    bio: 'Divorce, custody and wills, settled out of court wherever that serves you and your children.',
  },
  {
    ...CHICAGO,
    displayName: 'Tobias Achterberg',
    practiceAreas: ['Personal Injury', 'Workers Compensation'],
    feeCents: 0,
    consultMinutes: 30,
    stars: [4, 3],
    bio: 'Hurt at work or on the road? The first consultation is free, and I will say frankly whether you have a claim.',
  },
  {
    ...CHICAGO,
    displayName: 'Imani Lloyd-Baker',
    practiceAreas: ['Employment', 'Civil Rights'],
    feeCents: 27_500,
    consultMinutes: 60,
    stars: [],
    bio: 'I act for employees in dismissal, discrimination and unpaid wage cases.',
  },
  {
    ...NEW_YORK,
    displayName: 'Wenling Zhao',
    practiceAreas: ['Immigration'],
    languages: ['English', 'Mandarin'],
    feeCents: 22_000,
    consultMinutes: 30,
    stars: [5, 4, 5],
    bio: 'Family petitions, work visas, asylum and naturalisation.',
  },
  {
    ...NEW_YORK,
    displayName: 'Avram Feldstone',
    practiceAreas: ['Tax', 'Bankruptcy', 'Business'],
    feeCents: 42_000,
    consultMinutes: 60,
    stars: [4],
    bio: 'Audits, back taxes and debt relief for people and small businesses.',
  },
  {
    ...LOS_ANGELES,
    displayName: 'Noor Halabi',
    practiceAreas: ['Intellectual Property', 'Entertainment'],
    languages: ['English', 'Arabic'],
    feeCents: 38_000,
    consultMinutes: 45,
    stars: [5],
    bio: 'Trademarks, copyright and contracts for musicians, writers and small studios.',
  },
  {
    ...LOS_ANGELES,
    displayName: 'Casper Lindqvist',
    practiceAreas: ['Real Estate', 'Construction'],
    feeCents: 26_000,
    consultMinutes: 60,
    stars: [],
    isWaiting: true,
    bio: 'Purchases, boundary disputes and contractors who walk off the job.',
  },
];
