import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../styles/theme';
import { BROWSER_TEXT_SCALE } from '../utils/browserWindow';

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM * BROWSER_TEXT_SCALE;
