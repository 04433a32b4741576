/** A hall whose base is a speech bubble's tail, in the same form as the other icons. */
export const logo = {
  body: '<path fill="currentColor" d="M12 1.5 2.5 6.6v1.7h19V6.6zM4.7 9.7h2.8v6.1H4.7zm5.9 0h2.8v6.1h-2.8zm5.9 0h2.8v6.1h-2.8zM2.5 17.2h19v2.4H9.3l-4.6 3.3v-3.3H2.5z"/>',
};
