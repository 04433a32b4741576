import { SafeAreaView } from 'react-native-safe-area-context';
import { setReturnTo, useSessionStore } from '../stores/sessionStore';
import { makeStyles } from '../styles/theme';
import { pathsOf, ScreenStack } from './ScreenStack';
import { deferred } from '../screens/deferred';

const STAGES = {
  signIn: [
    {
      path: 'sign-in',
      title: 'Welcome',
      component: deferred('SignInScreen'),
    },
    {
      path: 'sign-in/link',
      title: 'Sign in',
      component: deferred('SignInLinkScreen'),
    },
  ],
  role: [
    {
      path: 'get-started',
      title: 'Choose your role',
      component: deferred('RoleScreen'),
    },
  ],
  profile: [
    {
      path: 'get-started/profile',
      title: 'Your profile',
      component: deferred('OnboardingScreen'),
    },
  ],
};

/** The step that stands between a person and the app, or null when there is none. */
export function entryStageOf(user) {
  if (!user) return 'signIn';
  if (!user.role) return 'role';
  return !user.displayName || (user.role === 'lawyer' && !user.lawyerProfile) ? 'profile' : null;
}

export const entryLinking = (stage) => ({
  config: { screens: pathsOf(STAGES[stage]) },
  getStateFromPath(address) {
    const relative = address.replace(/^\//, '');
    const screen = STAGES[stage].find(({ path }) => path === relative.split(/[?#]/)[0]);
    // An address inside the app is opened once the person has signed in.
    const isInsideApp = relative !== '' && !/^(sign-in|get-started)/.test(relative);
    if (isInsideApp && !useSessionStore.getState().hasSignedOut) {
      queueMicrotask(() => setReturnTo(`/${relative}`));
    }
    return { routes: [{ name: (screen ?? STAGES[stage][0]).path }] };
  },
});

export function EntryNavigator({ stage }) {
  return (
    <SafeAreaView role="main" edges={['bottom']} style={useStyles().page}>
      <ScreenStack screens={STAGES[stage]} />
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
