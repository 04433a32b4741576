import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import alert from '@iconify-icons/mdi/alert-outline';
import checkCircle from '@iconify-icons/mdi/check-circle-outline';
import information from '@iconify-icons/mdi/information-outline';
import { makeStyles, radii, useColors } from '../styles/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS = { info: information, success: checkCircle, warning: alert, error: alertCircle };

/** A note within a screen. `children` are its actions. */
export function Banner({ tone = 'info', icon = ICONS[tone], title, message, children, style }) {
  const styles = useStyles();
  return (
    <Row
      top
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { borderColor: useColors()[tone] }, style]}
    >
      <Icon icon={icon} tone={tone} />
      <Column gap="xs" grow>
        {title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {message && <Text variant="small">{message}</Text>}
        {children && (
          <Row wrap gap="md">
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

export function ErrorBanner({ error }) {
  return error ? <Banner tone="error" message={error.message} /> : null;
}

const useStyles = makeStyles((colors) => ({
  banner: { padding: 12, borderRadius: radii.lg, borderWidth: 1, backgroundColor: colors.card },
}));
