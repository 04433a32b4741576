import { create } from 'zustand';

/** The address of the screen in view, so that a list can mark the item that is open beside it. */
export const useAddressStore = create(() => ({ address: '/' }));
