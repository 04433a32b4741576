import arrowRight from '@iconify-icons/mdi/arrow-right';
import { useState } from 'react';
import { Button } from './Button';
import { Hint } from './Text';

/**
 * What leads a moderator on once item `id` stops waiting: a link to the first other item of
 * `queue`, whose screens are under `path`. Until then it is null.
 */
export function useNextInQueue({ id, isWaiting, queue, path }) {
  const [hasWaited, setHasWaited] = useState(false);
  if (isWaiting && !hasWaited) setHasWaited(true);
  if (isWaiting || !hasWaited || !queue.isSuccess) return null;
  const next = queue.items.find((item) => item.id !== id);
  return next ? (
    <Button icon={arrowRight} label="Next in the queue" to={`${path}/${next.id}`} />
  ) : (
    <Hint center>That was the last one in the queue.</Hint>
  );
}
