// On the web, e-mail takes the place of push.

export const CAN_RECEIVE_PUSH = false;

const nothing = () => {};

export const onPushTapped = () => nothing;

export {
  nothing as getPushToken,
  nothing as readPushPermission,
  nothing as requestPushPermission,
  nothing as setIconBadge,
  nothing as stopPush,
};
