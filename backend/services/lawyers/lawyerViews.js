import { photoUrl } from '../accounts/photoService.js';

/** What a search result shows. */
export const lawyerCardView = ({ settings }, lawyer) => ({
  id: lawyer.id,
  displayName: lawyer.displayName,
  photoUrl: photoUrl(lawyer.photoId),
  city: lawyer.city,
  jurisdiction: lawyer.jurisdiction,
  licences: [lawyer, ...lawyer.otherLicences].map(({ jurisdiction, barNumber, verifiedAt }) => ({
    jurisdiction,
    barNumber,
    verifiedAt: verifiedAt && new Date(verifiedAt),
  })),
  practiceAreas: lawyer.practiceAreas,
  ratingAvg: lawyer.ratingAvg,
  ratingCount: lawyer.ratingCount,
  feeCents: lawyer.feeCents,
  currency: settings.CURRENCY,
  consultMinutes: lawyer.consultMinutes,
});

export const publicProfileView = (context, lawyer) => ({
  ...lawyerCardView(context, lawyer),
  userId: lawyer.id,
  bio: lawyer.bio,
  barNumber: lawyer.barNumber,
  languages: lawyer.languages,
  officeAddress: lawyer.officeAddress,
  checksConflicts: lawyer.checksConflicts,
  timeZone: lawyer.timeZone,
  status: lawyer.status,
  verifiedAt: lawyer.verifiedAt,
});

/** Adds where the lawyer stands with the moderators. */
export const standingView = (context, lawyer) => ({
  ...publicProfileView(context, lawyer),
  statusReason: lawyer.statusReason,
  pendingChanges: lawyer.pendingChanges,
  waitingSince: lawyer.waitingSince,
});

export const ownProfileView = (context, lawyer) => ({
  ...standingView(context, lawyer),
  payoutAccountId: lawyer.payoutAccountId,
  hasHours: lawyer.hasHours,
});
