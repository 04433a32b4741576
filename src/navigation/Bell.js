import bell from '@iconify-icons/mdi/bell-outline';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../components/Badge';
import { HeaderButton } from '../components/Button';
import { useUnreadNotices } from '../hooks/useNotices';

export function Bell() {
  const count = useUnreadNotices().length;
  return (
    <View>
      <HeaderButton
        icon={bell}
        label={count ? `Notifications, ${count} new` : 'Notifications'}
        to="/notifications"
      />
      <View aria-hidden style={styles.count}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: 1, right: 0, pointerEvents: 'none' },
});
