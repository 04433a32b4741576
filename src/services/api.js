import { create, isCancel } from 'axios';
import { FILE_TOO_LARGE, MAX_UPLOAD_BYTES } from '../../common/limits.js';
import { SECOND } from '../../common/time.js';

/** Empty on the web, where the server that serves the app also serves the API. */
export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL ?? '';

/** Any failed call, with a message fit to show. `status` is 0 when the server was not reached. */
export class RequestError extends Error {
  constructor({ status = 0, code = 'offline', message = "You're offline", fields } = {}) {
    super(message);
    Object.assign(this, { status, code, fields });
  }

  /** The server understood and said no, so trying again unchanged will not help. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500;
  }
}

const UNAVAILABLE = {
  code: 'unavailable',
  message: 'The service is unavailable just now. Try again in a moment.',
};

let session = { getToken: () => null, onRefused: () => {} };

export function connectSession(handlers) {
  session = handlers;
}

/** An axios client whose calls resolve with the reply's body, or reject with a RequestError. */
export const api = create({ baseURL: `${SERVER_URL}/api`, timeout: 30 * SECOND });

const bearer = () => session.getToken() && `Bearer ${session.getToken()}`;

api.interceptors.request.use((config) => {
  config.headers.Authorization ??= bearer();
  return config;
});

// A refused download is JSON too, but arrives as the bytes that were asked for.
const bodyOf = ({ data, config, headers }) =>
  config.responseType === 'arraybuffer' && headers['content-type']?.includes('json')
    ? JSON.parse(new TextDecoder().decode(data))
    : data;

/** A slow reply must not reach the caches or drafts of whoever has signed in since. */
function bodyForThisSession({ data, config }) {
  const askedAs = config.headers.Authorization;
  if (askedAs && bearer() && askedAs !== bearer())
    throw new RequestError({ status: 401, code: 'signed_out', message: 'You were signed out.' });
  return data;
}

api.interceptors.response.use(bodyForThisSession, (error) => {
  if (isCancel(error)) throw error;
  if (!error.response) throw new RequestError();
  const { status, config } = error.response;
  // A late refusal of an earlier session must not end this one.
  if (status === 401 && config.headers.Authorization === bearer()) session.onRefused();
  throw new RequestError({ status, ...(bodyOf(error.response)?.error ?? UNAVAILABLE) });
});

export const fetchBytes = (url, config) =>
  api.request({ url, responseType: 'arraybuffer', timeout: 0, ...config });

/** Sends a picker's file. `onProgress` is given the share sent, from 0 to 1. */
export async function uploadFile(
  url,
  { file, uri, name, size, mimeType },
  { method = 'post', onProgress, signal } = {},
) {
  if (size > MAX_UPLOAD_BYTES)
    throw new RequestError({ status: 413, code: 'too_large', message: FILE_TOO_LARGE });
  const data = new FormData();
  data.append('file', file ?? { uri, name, type: mimeType });
  return api.request({
    url,
    method,
    data,
    signal,
    timeout: 0,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
  });
}
