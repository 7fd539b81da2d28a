import { pressButton, pressControl } from './actions';
import type { TestEnvironment } from './environment';
import { launchSignedIn } from './launch';

export async function launchToCustomers(data: Parameters<typeof launchSignedIn>[0] = {}) {
  const environment = await launchSignedIn(data);
  await pressControl('tab', /^Customers/);
  return environment;
}

export async function launchToCustomerDetail(data: Parameters<typeof launchSignedIn>[0] = {}) {
  const environment = await launchToCustomers(data);
  await pressButton(/Ultramarinos Tajinaste/);
  return environment;
}

export function listPatchBodies({ faults }: TestEnvironment) {
  return faults.requests.filter(({ method }) => method === 'PATCH').map(({ body }) => body);
}
