import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../styles/theme';

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
