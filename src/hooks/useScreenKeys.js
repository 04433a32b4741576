import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useIsInView } from './useIsInView';

/** Makes Android's back key do what the screen's Back button does. */
export function useScreenKeys({ goBack }) {
  const isInView = useIsInView();
  useEffect(() => {
    if (!isInView || !goBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isInView, goBack]);
}
