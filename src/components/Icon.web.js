import { useMemo } from 'react';
import { useColors } from '../styles/theme';

export function Icon({ icon, size = 20, tone = 'text' }) {
  const color = useColors()[tone];
  // A new object would make React redraw the path, and a click that began on it would be lost.
  const drawing = useMemo(() => ({ __html: icon.body }), [icon]);
  return (
    <svg
      viewBox="0 0 24 24"
      width={size}
      height={size}
      style={{ color, flexShrink: 0 }}
      aria-hidden
      dangerouslySetInnerHTML={drawing}
    />
  );
}
