import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import checkCircle from '@iconify-icons/mdi/check-circle-outline';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { useIsInView } from '../hooks/useIsInView';
import { useIsWide } from '../hooks/useIsWide';
import { makeStyles, radii, scaled, softShadow, TAB_BAR_HEIGHT } from '../styles/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const useFooterHeight = create(() => 0);

/** An `onLayout` for a screen's footer, which keeps toasts above it. */
export function useToastClearance() {
  const [height, setHeight] = useState(0);
  const isInView = useIsInView();
  useEffect(() => {
    if (!isInView) return undefined;
    useFooterHeight.setState(height);
    return () => useFooterHeight.setState(0);
  }, [isInView, height]);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}

function Message({ isError, text }) {
  const styles = useStyles();
  const marginBottom = useFooterHeight() + (useIsWide() ? 0 : TAB_BAR_HEIGHT);
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, isError && styles.error, { marginBottom }]}
    >
      <Icon icon={isError ? alertCircle : checkCircle} tone="onPrimary" />
      <Text variant="label" tone="onPrimary">
        {text}
      </Text>
    </Row>
  );
}

const renderToast = ({ type, text1, isVisible }) =>
  isVisible && <Message isError={type === 'error'} text={text1} />;

const LAYOUTS = { success: renderToast, error: renderToast };

// While it faded in, its text would lack contrast.
const AT_ONCE = { type: 'timing', duration: 0 };

export function Toasts() {
  return (
    <Toast
      config={LAYOUTS}
      animationConfig={AT_ONCE}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + 12}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    ...softShadow,
    width: '92%',
    maxWidth: scaled(420),
    padding: 12,
    borderRadius: radii.md,
    backgroundColor: colors.success,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.error },
}));
