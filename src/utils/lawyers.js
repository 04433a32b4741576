import { formatMoney } from '../../common/money.js';
import { inZone } from './dates';

export const formatFee = ({ feeCents, currency }) =>
  feeCents === 0 ? 'Free consultation' : `${formatMoney(feeCents, currency)} / hour`;

export const formatPrice = ({ priceCents, currency }) =>
  priceCents === 0 ? 'Free' : formatMoney(priceCents, currency);

export const formatConsultation = (lawyer) =>
  `${formatPrice(lawyer)} for ${lawyer.consultMinutes} min`;

export const formatNextOpening = ({ nextOpenAt }, zone) =>
  nextOpenAt ? inZone(nextOpenAt, zone).toFormat('ccc, LLL d, h:mm a') : 'No open times';

export const formatLicences = (licences) =>
  licences
    .map(({ jurisdiction, barNumber }) => `${jurisdiction}, bar number ${barNumber}`)
    .join('\n');

export const formatDistance = (km) =>
  `${km.toLocaleString('en-US', { maximumFractionDigits: km < 10 ? 1 : 0 })} km`;

export const LAWYER_STATUSES = {
  pending_verification: { label: 'Waiting', tone: 'warning' },
  verified: { label: 'Verified', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
  suspended: { label: 'Suspended', tone: 'error' },
};

export const CREDENTIAL_LABELS = {
  displayName: 'Name',
  jurisdiction: 'Jurisdiction',
  barNumber: 'Bar number',
  otherLicences: 'Other licences',
};
