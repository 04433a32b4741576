import { useAddressStore } from '../stores/addressStore';

/** Whether the screen at `to`, or one under it, is in view. */
export const useIsOpenBeside = (to) =>
  useAddressStore(({ address }) => `${address}/`.startsWith(`${to}/`));
