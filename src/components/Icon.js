import { SvgXml } from 'react-native-svg';
import { useColors } from '../styles/theme';

/** `icon` is a module of @iconify-icons/mdi, so that only the icons in use are bundled. */
export function Icon({ icon, size = 20, tone = 'text' }) {
  const color = useColors()[tone];
  return (
    <SvgXml
      xml={`<svg viewBox="0 0 24 24">${icon.body}</svg>`}
      width={size}
      height={size}
      color={color}
      aria-hidden
    />
  );
}
