import close from '@iconify-icons/mdi/close';
import { createContext, useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide';
import { makeStyles, radii, scaled, spacing } from '../styles/theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Scroller } from './Scroller';
import { Heading } from './Text';

const EditCountContext = createContext(null);

/** While a field in a sheet is edited, a stray tap outside the sheet does not close it. */
export function useHoldSheetOpen(isEdited) {
  const setEditCount = useContext(EditCountContext);
  useEffect(() => {
    if (!isEdited || !setEditCount) return undefined;
    setEditCount((count) => count + 1);
    return () => setEditCount((count) => count - 1);
  }, [isEdited, setEditCount]);
}

/** A dialog, shown for as long as it is mounted: a bottom sheet on a phone, centred when wide. */
export function Sheet({ title, onClose, footer, children }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const [editCount, setEditCount] = useState(0);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centred, { paddingTop: insets.top }]}
      >
        <Pressable
          accessible={false}
          // Even at -1, the dialog would give its first focus to the backdrop.
          tabIndex={null}
          onPress={() => editCount === 0 && onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, isWide && styles.floating, { paddingBottom: insets.bottom }]}>
          <Row spread style={styles.header}>
            <Heading variant="heading">{title}</Heading>
            <IconButton icon={close} label="Close" onPress={onClose} />
          </Row>
          <Scroller contentContainerStyle={styles.body}>
            <EditCountContext value={setEditCount}>{children}</EditCountContext>
          </Scroller>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: scaled(560),
    maxHeight: '92%',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  floating: { borderRadius: radii.xl },
  header: { paddingLeft: 20, paddingRight: spacing.sm, paddingTop: spacing.sm },
  body: { gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.sm, paddingBottom: 20 },
  footer: {
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
