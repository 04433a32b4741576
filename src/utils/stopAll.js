/** Ends several subscriptions, each by the function that it gave, if it gave one. */
export const stopAll = (stops) => stops.forEach((stop) => stop?.());
