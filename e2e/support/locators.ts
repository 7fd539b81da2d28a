import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens that stay mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

/** Opens the dropdown whose label is `label` and picks an option. */
export async function selectOption(page: Page, label: string, optionName: string) {
  await getButton(page, new RegExp(`^${label}(:|$)`)).click();
  await page.getByRole('menuitem', { name: optionName, exact: true }).click();
}
