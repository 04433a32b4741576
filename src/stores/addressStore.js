import { create } from 'zustand';

/**
 * Where the person is. A list marks the item at `address`, and `origins` holds, for each tab that
 * a link led into, the tab it was followed from and how deep in the stack it arrived.
 */
export const useAddressStore = create(() => ({
  address: '/',
  tab: null,
  origins: {},
  isFollowingLink: false,
}));

export const noteLinkFollowed = () => useAddressStore.setState({ isFollowingLink: true });

export const noteTabChosen = () =>
  useAddressStore.setState({ origins: {}, isFollowingLink: false });

export const forgetOrigin = (tab) =>
  useAddressStore.setState(({ origins }) => ({ origins: { ...origins, [tab]: undefined } }));

function originAfterMove(before, { tab, depth }) {
  if (before.isFollowingLink && tab !== before.tab) return { tab: before.tab, depth };
  const origin = before.origins[tab];
  return origin?.depth > depth ? { ...origin, depth } : origin;
}

export const noteArrival = ({ address, tab, depth }) =>
  useAddressStore.setState((before) => ({
    address,
    tab,
    origins: { ...before.origins, [tab]: originAfterMove(before, { tab, depth }) },
    isFollowingLink: false,
  }));
