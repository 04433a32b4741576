import arrowLeft from '@iconify-icons/mdi/arrow-left';
import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, pageColumn, spacing, TOUCH_SIZE } from '../styles/theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Heading } from './Text';

/** The navigator tells a screen how to go back, where it can. */
export const GoBackContext = createContext(null);

/** An action that the navigator adds to a screen's header, after the screen's own. */
export const SharedActionContext = createContext(null);

function Header({ title, actions, onBack }) {
  const styles = useStyles();
  const sharedAction = useContext(SharedActionContext);
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row style={styles.headerRow}>
        {onBack && (
          <IconButton
            icon={arrowLeft}
            label="Back"
            tone="onHeader"
            onPress={onBack}
            style={styles.back}
          />
        )}
        {title && (
          <Heading level={1} variant="title" tone="onHeader" numberOfLines={1} style={styles.title}>
            {title}
          </Heading>
        )}
        {(actions || sharedAction) && (
          <Row gap="none" style={styles.actions}>
            {actions}
            {sharedAction}
          </Row>
        )}
      </Row>
    </View>
  );
}

/**
 * The frame of every screen: a header with `actions` (IconButtons in the onHeader tone), a column
 * that scrolls, and a `footer` that stays in view. Pass `scrolls={false}` around a list.
 */
export function Screen({ title, actions, footer, scrolls = true, children }) {
  const styles = useStyles();
  const goBack = useContext(GoBackContext);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header title={title} actions={actions} onBack={goBack} />
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && (
        <View style={styles.footer}>
          <Column gap="sm" style={[styles.column, styles.footerContent]}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    backgroundColor: colors.header,
    borderBottomWidth: 2,
    borderBottomColor: colors.silver,
  },
  headerRow: { minHeight: TOUCH_SIZE + 26, paddingHorizontal: 20 },
  back: { marginLeft: -10 },
  title: { flex: 1 },
  actions: { marginRight: -10 },
  column: pageColumn,
  content: { flexGrow: 1, gap: spacing.md },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: { paddingVertical: 12 },
}));
