import { useLinkTo } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Screen, SharedActionContext } from '../components/Screen';
import { useIsWide } from '../hooks/useIsWide';
import { forgetOrigin, useAddressStore } from '../stores/addressStore';
import { makeStyles, scaled } from '../styles/theme';
import { Bell } from './Bell';
import { ScreenStack } from './ScreenStack';

const SectionContext = createContext(null);

function NothingOpen() {
  const { icon, whenNothingIsOpen } = useContext(SectionContext);
  return (
    <Screen>
      <EmptyState icon={icon} {...whenNothingIsOpen} />
    </Screen>
  );
}

function List(props) {
  const { list } = useContext(SectionContext);
  return (
    <SharedActionContext value={<Bell />}>
      <list.component {...props} />
    </SharedActionContext>
  );
}

/** One tab's stack. On a wide screen its list stays in a pane beside whatever it has opened. */
export function SectionNavigator({ section }) {
  const styles = useStyles();
  const linkTo = useLinkTo();
  const { list, screens } = section;
  const isSplit = useIsWide() && Boolean(list);
  const first = list && { ...list, component: isSplit ? NothingOpen : List };
  const origin = useAddressStore(({ origins }) => origins[section.label]);

  function returnToOrigin(navigation, depth) {
    if (depth > 0) {
      navigation.goBack();
      const isHeldByEdits = navigation.getState().index === depth;
      if (isHeldByEdits) return;
    }
    forgetOrigin(section.label);
    navigation.getParent().navigate(origin.tab);
  }

  function goBack(navigation) {
    const depth = navigation.getState().index;
    if (depth === origin?.depth) returnToOrigin(navigation, depth);
    else if (navigation.canGoBack()) navigation.goBack();
    else linkTo('/');
  }

  function goBackFrom(screen, navigation) {
    const isBesideItsList = isSplit && !screen.isNested && !origin?.depth;
    return screen === first || isBesideItsList ? null : () => goBack(navigation);
  }

  return (
    <SectionContext value={section}>
      <View role="main" style={styles.panes}>
        {isSplit && (
          <View style={styles.list}>
            <ErrorBoundary>
              <List />
            </ErrorBoundary>
          </View>
        )}
        <View style={styles.detail}>
          <ScreenStack screens={first ? [first, ...screens] : screens} goBackFrom={goBackFrom} />
        </View>
      </View>
    </SectionContext>
  );
}

const useStyles = makeStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: {
    width: '39%',
    minWidth: scaled(330),
    maxWidth: scaled(460),
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  detail: { flex: 1 },
}));
