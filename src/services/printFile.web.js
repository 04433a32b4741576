/** On the web expo-print can only print the app's own page, so people print the exported PDF. */
export const printFile = null;
