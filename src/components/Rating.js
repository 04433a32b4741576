import star from '@iconify-icons/mdi/star';
import starOutline from '@iconify-icons/mdi/star-outline';
import { formatCount, pluralise } from '../../common/text.js';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Hint, Text } from './Text';

const SCALE = [1, 2, 3, 4, 5];

export function Rating({ ratingAvg, ratingCount }) {
  if (ratingCount === 0) return <Hint>No reviews yet</Hint>;
  const average = ratingAvg.toFixed(1);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`Rated ${average} from ${pluralise(ratingCount, 'review')}`}
    >
      <Icon icon={star} size={18} tone="gold" />
      <Text variant="label">{`${average} (${formatCount(ratingCount)})`}</Text>
    </Row>
  );
}

export function Stars({ stars }) {
  return (
    <Row gap="none" accessible role="img" aria-label={pluralise(stars, 'star')}>
      {SCALE.map((step) => (
        <Icon key={step} icon={step <= stars ? star : starOutline} size={18} tone="gold" />
      ))}
    </Row>
  );
}

export function StarPicker({ label, value, onChange }) {
  return (
    <Row gap="xs" role="radiogroup" aria-label={label}>
      {SCALE.map((step) => (
        <IconButton
          key={step}
          role="radio"
          aria-checked={step === value}
          label={pluralise(step, 'star')}
          icon={step <= value ? star : starOutline}
          size={36}
          tone="gold"
          onPress={() => onChange(step)}
        />
      ))}
    </Row>
  );
}
