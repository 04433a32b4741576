import briefcase from '@iconify-icons/mdi/briefcase-outline';
import cash from '@iconify-icons/mdi/cash';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import scales from '@iconify-icons/mdi/scale-balance';
import translate from '@iconify-icons/mdi/translate';
import { consultationPrice, formatMoney } from '../../common/money.js';
import { formatFee, formatLicences } from '../utils/lawyers';
import { Card } from './Card';
import { Detail } from './Detail';
import { Text } from './Text';

function feeInFull(lawyer) {
  const { feeCents, consultMinutes, currency } = lawyer;
  const price = formatMoney(consultationPrice(feeCents, consultMinutes), currency);
  const differsFromFee = feeCents > 0 && consultMinutes !== 60;
  return `${formatFee(lawyer)} · ${differsFromFee ? `${price} for ` : ''}${consultMinutes} minutes`;
}

export function LawyerDetails({ lawyer }) {
  return (
    <Card title="About">
      <Text selectable>{lawyer.bio}</Text>
      <Detail icon={cash} label="Fee" value={feeInFull(lawyer)} />
      <Detail icon={briefcase} label="Practice areas" value={lawyer.practiceAreas.join(', ')} />
      <Detail icon={scales} label="Licensed in" value={formatLicences(lawyer.licences)} />
      <Detail icon={translate} label="Languages" value={lawyer.languages.join(', ')} />
      {lawyer.officeAddress && (
        <Detail icon={mapMarker} label="Office" value={lawyer.officeAddress} />
      )}
    </Card>
  );
}
