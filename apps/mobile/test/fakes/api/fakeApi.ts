import { createFakeClock } from '../fakeClock';
import { authenticate } from './authRoutes';
import { toErrorResponse } from './responses';
import { callRoute } from './routes';
import { createSeedingMethods } from './seeding';
import { createFakeState } from './state';

function parseRequest(config) {
  return {
    line: `${config.method.toUpperCase()} ${config.url}`,
    query: config.params ?? {},
    body: config.data ? JSON.parse(config.data) : {},
    authorization: config.headers.get('Authorization'),
    idempotencyKey: config.headers.get('Idempotency-Key'),
    timeout: config.timeout,
  };
}

function handleRequest(state, request) {
  try {
    const member = request.line === 'POST /auth/login' ? null : authenticate(state, request.authorization);
    const body = callRoute(request.line, { ...request, state, member });
    return { status: body === undefined ? 204 : 200, body };
  } catch (error) {
    return toErrorResponse(error);
  }
}

/**
 * The API in memory, for one business that is set up and has an `owner`. It uses the domain's rules.
 * `seeding.ts` has its methods for adding data, and `failures.ts` what `failOnce` and `failAlways` take.
 */
export function createFakeApi({ clock = createFakeClock(), business = {} } = {}) {
  const state = createFakeState(clock, business);
  const requests = [];
  let faults = [];

  async function sendRequest(config) {
    const request = parseRequest(config);
    requests.push(request);
    const fault = faults.find(({ pattern }) => pattern.test(request.line));
    if (fault?.isOneTime) faults = faults.filter((otherFault) => otherFault !== fault);

    const forward = () => handleRequest(state, request);
    const { status, body } = await (fault ? fault.failure(forward, request) : forward());
    const headers = { date: clock.now().toUTCString() };
    return { status, data: typeof body === 'string' ? body : JSON.stringify(body), headers, config };
  }

  return {
    ...createSeedingMethods(state),
    state,
    clock,
    httpAdapter: sendRequest,
    /** Every request that left a phone, oldest first. `line` is like `POST /entries`. */
    requests,
    /** @param pattern A RegExp over the request's `line`. */
    failOnce(pattern, failure) {
      faults.push({ pattern, failure, isOneTime: true });
    },
    failAlways(pattern, failure) {
      faults.push({ pattern, failure, isOneTime: false });
    },
    clearFailures() {
      faults = [];
    },
  };
}
