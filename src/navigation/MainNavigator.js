import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getStateFromPath, useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsWide } from '../hooks/useIsWide';
import { useMessageDelivery } from '../hooks/useMessageDelivery';
import { useLiveNotices } from '../hooks/useNotices';
import { usePush } from '../hooks/usePush';
import { useSocketConnection } from '../hooks/useSocket';
import { setReturnTo, useSessionStore } from '../stores/sessionStore';
import { pathsOf } from './ScreenStack';
import { SectionNavigator } from './SectionNavigator';
import { sectionsFor } from './sections';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function mainLinking(role) {
  const sections = sectionsFor(role);
  const configOf = ({ list, screens }) => ({
    initialRouteName: list?.path,
    screens: pathsOf(list ? [list, ...screens] : screens),
  });
  return {
    config: {
      screens: Object.fromEntries(sections.map((section) => [section.label, configOf(section)])),
    },
    // An address that this role has no screen for leads to its first tab.
    getStateFromPath: (address, config) =>
      getStateFromPath(address, config) ?? getStateFromPath(`/${sections[0].list.path}`, config),
  };
}

function useReturnAfterSignIn() {
  const linkTo = useLinkTo();
  useEffect(() => {
    const { returnTo } = useSessionStore.getState();
    if (!returnTo) return;
    setReturnTo(null);
    linkTo(returnTo);
  }, [linkTo]);
}

export function MainNavigator({ role }) {
  const sections = sectionsFor(role);
  const isWide = useIsWide();
  useSocketConnection();
  useMessageDelivery();
  useReturnAfterSignIn();
  useLiveNotices();
  usePush(role);
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar sections={sections} isRail={isWide} {...props} />}
    >
      {sections.map((section) => (
        <Tabs.Screen key={section.label} name={section.label}>
          {() => <SectionNavigator section={section} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
