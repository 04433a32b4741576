import calendarCheck from '@iconify-icons/mdi/calendar-check-outline';
import lock from '@iconify-icons/mdi/lock-outline';
import shieldCheck from '@iconify-icons/mdi/shield-check-outline';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Heading, Text } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { logo } from '../../styles/logo';
import { barText, makeStyles, scaled, spacing, textSize } from '../../styles/theme';

const NAME_SIZE = textSize(36, 42);

const PROMISES = [
  [shieldCheck, "Every lawyer's bar number is checked"],
  [calendarCheck, 'See the price and the time before you book'],
  [lock, 'What you tell a lawyer is stored encrypted'],
];

function Promises({ tone }) {
  return PROMISES.map(([icon, promise]) => (
    <Row key={promise}>
      <Icon icon={icon} size={22} tone="gold" />
      <Text tone={tone}>{promise}</Text>
    </Row>
  ));
}

export function WelcomeFrame({ children }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, isWide && styles.sideBySide]}
      >
        <View style={[styles.hero, isWide ? styles.half : styles.ruled]}>
          <Column style={styles.column}>
            <Icon icon={logo} size={64} tone="onHeader" />
            <Heading level={1} variant="title" tone="onHeader" style={styles.name}>
              Counselhall
            </Heading>
            <Text variant="subheading" tone="silver" style={styles.tagline}>
              Find a verified lawyer, book a consultation and talk in private.
            </Text>
            {isWide && <Promises tone="onHeader" />}
          </Column>
        </View>
        <View style={[styles.body, isWide && styles.half]}>
          <Column style={styles.column}>
            {children}
            {!isWide && (
              <Column style={styles.promises}>
                <Promises tone="secondary" />
              </Column>
            )}
          </Column>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.header },
  page: { flexGrow: 1, backgroundColor: colors.page },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  hero: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    backgroundColor: colors.header,
  },
  ruled: { borderBottomWidth: 2, borderBottomColor: colors.silver },
  name: { ...NAME_SIZE, ...barText(NAME_SIZE, { atLeast: 36, percentOfWidth: 12 }) },
  tagline: { fontWeight: '400', marginBottom: spacing.sm },
  body: { padding: spacing.md },
  column: { width: '100%', maxWidth: scaled(420), alignSelf: 'center' },
  promises: { padding: spacing.sm },
}));
