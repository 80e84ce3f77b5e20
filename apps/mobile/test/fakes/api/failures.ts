// Each failure takes the place of the server for one request. `forward()` passes the request on to the server.
import { FakeApiError, toErrorResponse } from './responses';

export function loseRequest() {
  throw new Error('Network Error');
}

/** The server commits the write, but the phone never hears of it. */
export async function loseResponse(forward) {
  await forward();
  throw new Error('timeout of 15000ms exceeded');
}

export function respondWith(status, body) {
  return () => ({ status, body });
}

export function respondWithError(code, field) {
  return () => toErrorResponse(new FakeApiError(code, field));
}

export const respondAsCaptivePortal = respondWith(200, '<!doctype html><title>Sign in to Wi-Fi</title>');

/** The server answers at once, but the response stays on its way until `release()`. */
export function createDelayedResponse() {
  let markAnswered;
  let release;
  const answered = new Promise((resolve) => (markAnswered = resolve));
  const released = new Promise((resolve) => (release = resolve));

  async function delayResponse(forward) {
    const response = await forward();
    markAnswered();
    await released;
    return response;
  }
  return { failure: delayResponse, answered, release };
}
