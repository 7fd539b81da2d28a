import { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { type HttpMethod, type HttpRequest, parseAxiosRequest, settleAxiosRequest } from '../src/demo/http';
import { buildProblem } from '../src/demo/problem';
import type { Problem, ProblemCode } from '../src/services/api/schema';
import type { Transport } from '../src/services/api/transport';

interface FaultMatcher {
  method?: HttpMethod;
  /** A string must equal the whole path, which has no query string. */
  path?: string | RegExp;
  /** The number of requests that the fault affects. The default is 1, and Infinity is allowed. */
  count?: number;
  /** The number of matching requests that pass before the first affected one. */
  skipCount?: number;
}

type FaultEffect =
  /** Holds the request, before the store receives it, for `delayMs` or until the promise `until` settles. */
  | { type: 'delay'; delayMs: number }
  | { type: 'delay'; until: Promise<unknown> }
  /** The store never receives the request. */
  | { type: 'networkError' }
  /** The store handles the request, and the caller gets a network error. */
  | { type: 'lostReply' }
  | { type: 'problem'; status: number; code: ProblemCode; extensions?: Partial<Problem> }
  /** Another host answers, such as a captive portal or a reverse proxy. */
  | { type: 'rawResponse'; status: number; body?: unknown };

export type Fault = FaultMatcher & FaultEffect;

export interface FaultInjector {
  transport: Transport;
  /** Every request in the order sent, including those that a fault affected. */
  requests: HttpRequest[];
  /** If several faults match a request, the one added first applies. */
  addFault: (fault: Fault) => void;
  clearFaults: () => void;
}

function matchesRequest({ method, path }: FaultMatcher, request: HttpRequest): boolean {
  if (method !== undefined && method !== request.method) return false;
  if (path === undefined) return true;
  return typeof path === 'string' ? path === request.path : path.test(request.path);
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

async function applyFault(
  fault: FaultEffect,
  config: InternalAxiosRequestConfig,
  sendRequest: AxiosAdapter,
): Promise<AxiosResponse> {
  switch (fault.type) {
    case 'delay':
      if ('until' in fault) await Promise.allSettled([fault.until]);
      else await new Promise((resolve) => setTimeout(resolve, fault.delayMs));
      return sendRequest(config);
    case 'networkError':
      throw createNetworkError(config);
    case 'lostReply':
      await Promise.allSettled([sendRequest(config)]);
      throw createNetworkError(config);
    case 'problem': {
      const { status, code, extensions } = fault;
      return settleAxiosRequest(config, {
        status,
        body: buildProblem(status, code, 'Injected fault', extensions),
      });
    }
    case 'rawResponse':
      return settleAxiosRequest(config, fault);
  }
}

/** Wraps `transport` so that its requests are logged and can be delayed, dropped or refused. */
export function injectFaults(transport: Transport): FaultInjector {
  const requests: HttpRequest[] = [];
  let entries: { fault: Fault; matchCount: number }[] = [];

  function consumeFault(request: HttpRequest): Fault | undefined {
    for (const entry of entries.filter(({ fault }) => matchesRequest(fault, request))) {
      const { count = 1, skipCount = 0 } = entry.fault;
      entry.matchCount += 1;
      if (entry.matchCount > skipCount && entry.matchCount <= skipCount + count) return entry.fault;
    }
    return undefined;
  }

  const sendRequest: AxiosAdapter = (config) => {
    const request = parseAxiosRequest(config);
    requests.push(request);
    const fault = consumeFault(request);
    return fault ? applyFault(fault, config, transport.sendRequest) : transport.sendRequest(config);
  };

  return {
    transport: { ...transport, sendRequest },
    requests,
    addFault: (fault) => {
      entries.push({ fault, matchCount: 0 });
    },
    clearFaults: () => {
      entries = [];
    },
  };
}
