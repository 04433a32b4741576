import { createElement, use } from 'react';

let loading;
let loaded;

function loadDeferred() {
  loading ??= import('./index').then((parts) => (loaded = parts));
  return loading;
}

/** A component of ./index.js, whose code is left out of what must load before Find is usable. */
export const deferred = (name) =>
  function Deferred(props) {
    return createElement((loaded ?? use(loadDeferred()))[name], props);
  };
