import arrowLeft from '@iconify-icons/mdi/arrow-left';
import { createContext, useContext, useRef } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenKeys } from '../hooks/useScreenKeys';
import { barText, HEADER_HEIGHT, makeStyles, pageColumn, spacing, type } from '../styles/theme';
import { HeaderButton } from './Button';
import { Column, Row } from './Layout';
import { Scroller } from './Scroller';
import { Heading } from './Text';
import { useToastClearance } from './Toasts';

/** The navigator tells a screen how to go back, where it can. */
export const GoBackContext = createContext(null);

/** An action that the navigator adds to a screen's header, after the screen's own. */
export const SharedActionContext = createContext(null);

function Header({ title, actions, onBack }) {
  const styles = useStyles();
  const sharedAction = useContext(SharedActionContext);
  const header = useRef(null);
  useScreenKeys({ header, goBack: onBack });
  return (
    <View ref={header} style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row style={styles.headerRow}>
        {onBack && (
          <HeaderButton icon={arrowLeft} label="Back" onPress={onBack} style={styles.back} />
        )}
        {title && (
          <Heading
            level={1}
            variant="title"
            tone="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            tabIndex={-1}
            style={styles.title}
          >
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

function Footer({ children }) {
  const styles = useStyles();
  return (
    <View onLayout={useToastClearance()} style={styles.footer}>
      <Column gap="sm" style={[styles.column, styles.footerContent]}>
        {children}
      </Column>
    </View>
  );
}

/**
 * The frame of every screen: a header with `actions` (one or more HeaderButtons), a column
 * that scrolls, and a `footer` that stays in view. Pass `scrolls={false}` around a list.
 */
export function Screen({ title, actions, footer, scrolls = true, children }) {
  const styles = useStyles();
  const goBack = useContext(GoBackContext);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header title={title} actions={actions} onBack={goBack} />
      {scrolls ? (
        <Scroller contentContainerStyle={[styles.column, styles.content]}>{children}</Scroller>
      ) : (
        children
      )}
      {footer && <Footer>{footer}</Footer>}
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
  headerRow: { minHeight: HEADER_HEIGHT, paddingHorizontal: 20 },
  back: { marginLeft: -10 },
  title: {
    ...barText(type.title, { atLeast: 24, percentOfWidth: 7.5 }),
    flex: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  actions: { marginRight: -10 },
  column: pageColumn,
  content: { flexGrow: 1, gap: spacing.md },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: { paddingVertical: 12 },
}));
