import { createStackNavigator } from '@react-navigation/stack';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { GoBackContext } from '../components/Screen';

const Stack = createStackNavigator();

const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A screen is named by its path, so screens know each other only by address. */
export const pathsOf = (screens) => Object.fromEntries(screens.map(({ path }) => [path, path]));

/**
 * A stack of `{path, title, component}`. Each component gets its address's parameters as props.
 * A screen with `getId` can be open several times over, so Back retraces links between them.
 */
export function ScreenStack({ screens, goBackFrom }) {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      {screens.map((screen) => (
        <Stack.Screen
          key={screen.path}
          name={screen.path}
          getId={screen.getId}
          options={{ title: screen.title }}
        >
          {({ route, navigation }) => (
            <GoBackContext value={goBackFrom?.(screen, navigation)}>
              <ErrorBoundary key={route.params?.id}>
                <screen.component {...route.params} />
              </ErrorBoundary>
            </GoBackContext>
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
