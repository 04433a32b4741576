import {
  DefaultTheme,
  getPathFromState,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useAccountRefresh } from '../hooks/useAccount';
import { deferred } from '../screens/deferred';
import { noteArrival } from '../stores/addressStore';
import { dismissQuestion } from '../stores/confirmStore';
import { restoreSession, useSessionStore } from '../stores/sessionStore';
import { useColors } from '../styles/theme';
import { windowPath } from '../utils/browserWindow';
import { dotted } from '../utils/lists';
import { entryLinking, EntryNavigator, entryStageOf } from './EntryNavigator';
import { mainLinking, MainNavigator } from './MainNavigator';

// Off by default on the web, where it keeps covered screens away from the keyboard's focus.
if (Platform.OS === 'web') enableScreens();

// A call is a page by itself, which a phone's browser opens without being signed in.
const CallPage = deferred('CallPage');
const callId = /^\/calls\/([\w-]+)/.exec(windowPath())?.[1];

const documentTitle = {
  formatter: (options) => dotted(options?.title, 'Counselhall'),
};

/** The screens for one stage of signing up, or for one role once that is done. */
function Navigation({ stage, role }) {
  const colors = useColors();
  const navigation = useNavigationContainerRef();
  const linking = useMemo(
    () => ({ prefixes: ['counselhall://'], ...(stage ? entryLinking(stage) : mainLinking(role)) }),
    [stage, role],
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors],
  );

  useEffect(() => dismissQuestion, []);

  function noteAddress() {
    const root = navigation.getRootState();
    const { name: tab, state: stack } = root.routes[root.index];
    const [address] = getPathFromState(root, linking.config).split('?');
    noteArrival({ address, tab, depth: stack?.index });
  }

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={noteAddress}
      onStateChange={noteAddress}
    >
      {stage ? <EntryNavigator stage={stage} /> : <MainNavigator role={role} />}
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const { isRestored, isAtSignInLink, user } = useSessionStore();
  useAccountRefresh();
  useEffect(() => {
    restoreSession();
  }, []);

  if (!isRestored) return null;
  if (callId) return <CallPage id={callId} />;
  const stage = entryStageOf(isAtSignInLink ? null : user);
  return <Navigation key={stage ?? user.id} stage={stage} role={user?.role} />;
}
