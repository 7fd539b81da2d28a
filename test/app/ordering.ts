import { screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/screens/ordering/shared/DoubleTapGuard';
import { advanceClock, pressButton } from './actions';

/** Goes from Home to the builder of a new draft. */
export async function startOrder(customer = /Ultramarinos Tajinaste/, brand = /^Valdeluna/) {
  await pressButton('New order');
  await pressButton(customer);
  await pressButton(brand);
}

/** Goes from Home to the builder of an existing draft. */
export async function resumeDraft(customer = /Ultramarinos Tajinaste/) {
  await pressButton(customer);
}

export function waitForDoubleTapGuard() {
  return advanceClock(DOUBLE_TAP_INTERVAL_MS);
}

/** Goes from Home to the review of an existing draft. */
export async function reviewDraft() {
  await resumeDraft();
  await pressButton('Review');
  await waitForDoubleTapGuard();
}

export function getQuantityField(productName = 'Product 1') {
  return screen.getByLabelText(`Quantity of ${productName}`);
}

export function getTotal() {
  return screen.getByLabelText(/^Total excluding tax/);
}
