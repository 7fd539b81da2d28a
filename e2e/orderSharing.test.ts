import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

test('the confirmation shares a document that shows the note as text', async ({ app, context }) => {
  await getButton(app, 'New order').click();
  await getButton(app, /^Taberna El Candil/).click();
  await getButton(app, /^Repeat at/).click();
  await app.getByRole('textbox', { name: 'Note' }).fill('<b>Fragile</b> & cold');
  await getButton(app, 'Submit order').click();

  await getButton(app, 'Share order').click();

  const htmlHandle = await app.waitForFunction(() => globalThis.standIns.pdfSharing.sharedDocuments[0]?.html);
  const documentPage = await context.newPage();
  await documentPage.setContent(await htmlHandle.jsonValue());
  await expect(documentPage.getByText('Calleja del Farol 3, 14003 Córdoba')).toBeVisible();
  await expect(documentPage.getByText('<b>Fragile</b> & cold')).toBeVisible();
});
