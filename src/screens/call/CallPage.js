// A phone opens the call in its browser, so none of the call's code is in the app. See the web twin.
export const CallPage = () => null;
