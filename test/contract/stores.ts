import { buildServer } from '../../dev/server/build';
import { NODE_TRANSPORT } from '../../dev/server/client';
import { ADMIN_USER, MANAGER_USER, type StaffLogins } from '../../dev/server/commands';
import { startTemporaryServer } from '../../dev/server/temporaryServer';
import type { SignUpRequest } from '../../dev/simulator/storefront';
import { DEV_STORE_URL } from '../../dev/storeUrl';
import { createMemoryStore } from '../../src/demo/memoryStore';
import { createEmptyStoreData } from '../../src/demo/storeData';
import { requestToken } from '../../src/services/api/auth';
import { type ApiClient, createApiClient } from '../../src/services/api/client';
import type { Transport } from '../../src/services/api/transport';
import { signUpInMemory, signUpOnServer, type StorefrontCustomer } from './storefronts';

interface StoreBackend {
  url: string;
  transport: Transport;
  logins: StaffLogins;
  signUpCustomer: (request: SignUpRequest) => Promise<StorefrontCustomer>;
  dispose: () => Promise<void>;
}

/** An empty store, with a signed-in client for each staff role. */
export interface ContractStore extends StoreBackend {
  admin: ApiClient;
  manager: ApiClient;
  createClient: (token?: string) => ApiClient;
}

async function signInStaff(backend: StoreBackend): Promise<ContractStore> {
  const createClient = (token?: string): ApiClient =>
    createApiClient({ baseUrl: backend.url, transport: backend.transport, token });
  const adminSession = await requestToken(createClient(), backend.logins.admin);
  const managerSession = await requestToken(createClient(), backend.logins.manager);
  return {
    ...backend,
    createClient,
    admin: createClient(adminSession.token),
    manager: createClient(managerSession.token),
  };
}

function openMemoryStore(): Promise<ContractStore> {
  const logins = {
    admin: { username: ADMIN_USER.username, applicationPassword: 'aaaa bbbb cccc dddd' },
    manager: { username: MANAGER_USER.username, applicationPassword: 'eeee ffff gggg hhhh' },
  };
  const accounts = [
    { id: 1, ...ADMIN_USER, ...logins.admin },
    { id: 2, ...MANAGER_USER, ...logins.manager },
  ];
  const store = createMemoryStore({ ...createEmptyStoreData(), accounts });
  return signInStaff({
    url: DEV_STORE_URL,
    transport: store.transport,
    logins,
    signUpCustomer: (request) => signUpInMemory(store, request),
    dispose: async () => {},
  });
}

let serverBuild: Promise<string> | undefined;

export async function openServerStore(): Promise<ContractStore> {
  serverBuild ??= buildServer();
  const { url, logins, dispose } = await startTemporaryServer(await serverBuild);
  return signInStaff({
    url,
    transport: NODE_TRANSPORT,
    logins,
    signUpCustomer: (request) => signUpOnServer(url, request),
    dispose,
  });
}

/** The table for `describe.each`: every contract test runs against both implementations. */
export const STORES = [
  { name: 'in-memory store', openStore: openMemoryStore },
  { name: 'server', openStore: openServerStore },
];

/** Registers hooks that open a new store for each test. The returned object always holds the current one. */
export function setUpStore(openStore: () => Promise<ContractStore>): ContractStore {
  const store = {} as ContractStore;
  beforeEach(async () => {
    Object.assign(store, await openStore());
  });
  afterEach(() => store.dispose());
  return store;
}
