import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { softShadow } from '../styles/theme';
import { Banner } from './Banner';

const renderToast = ({ type, text1, isVisible }) =>
  isVisible && <Banner tone={type} message={text1} style={styles.toast} />;

const LAYOUTS = { success: renderToast, error: renderToast };

export function Toasts() {
  return <Toast config={LAYOUTS} topOffset={useSafeAreaInsets().top + 12} />;
}

const styles = StyleSheet.create({
  // Narrow enough to leave the header's Back button free.
  toast: { ...softShadow, width: '70%', maxWidth: 420 },
});
