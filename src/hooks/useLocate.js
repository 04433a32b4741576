import { locateDevice } from '../services/location';
import { useAction } from './useAction';

/** An action that asks for the device's place and hands `{lat, lng}` to `onLocated`. */
export const useLocate = (onLocated, whenRefused) =>
  useAction(
    async (...args) => {
      const place = await locateDevice();
      if (!place) throw new Error(`Your location is not available. ${whenRefused}`);
      onLocated(place, ...args);
    },
    { showsOwnError: true },
  );
