import { createBrand, deleteBrand } from '../../src/services/api/brands';
import { deleteDocument, fetchDocuments, uploadDocument } from '../../src/services/api/documents';
import { ANY_TIMESTAMP, expectFieldError, expectProblem } from './assertions';
import { IMAGE_FILE, NEW_BRAND, PDF_FILE } from './requests';
import { setUpStore, STORES } from './stores';

const UPLOAD = { file: PDF_FILE, fields: { title: ' Delivery terms ', type: 'terms' } };
const ANY_DOCUMENT_PATH = expect.stringMatching(/^\/documents\//);

describe.each(STORES)('brand documents on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);
  const addDocument = (overrides = {}) => uploadDocument(store.admin, 1, { ...UPLOAD, ...overrides });

  beforeEach(() => createBrand(store.admin, NEW_BRAND));

  it('stores a PDF with its title and type', async () => {
    expect(await addDocument()).toEqual({
      id: 1,
      brandId: 1,
      title: 'Delivery terms',
      type: 'terms',
      src: ANY_DOCUMENT_PATH,
      fileUrl: ANY_DOCUMENT_PATH,
      sizeBytes: 9_994,
      updatedAt: ANY_TIMESTAMP,
    });
  });

  it('lists the documents of one brand by title', async () => {
    const otherBrand = await createBrand(store.admin, { ...NEW_BRAND, name: 'Mar de Brea' });
    await uploadDocument(store.admin, otherBrand.id, UPLOAD);
    await addDocument();
    await addDocument({ fields: { title: 'Catalogue', type: 'catalogue' } });

    expect(await fetchDocuments(store.manager, 1)).toMatchObject([
      { title: 'Catalogue' },
      { title: 'Delivery terms' },
    ]);
  });

  it('stores a replayed upload once', async () => {
    const document = await addDocument({ idempotencyKey: 'key-1' });

    expect(await addDocument({ idempotencyKey: 'key-1' })).toEqual(document);
  });

  it.each([
    ['file', 'unsupported_type', { file: IMAGE_FILE }],
    ['title', 'required', { fields: { title: ' ', type: 'terms' } }],
  ])('refuses a %s with the code %s', async (field, code, overrides) => {
    await expectFieldError(addDocument(overrides), field, code);
  });

  it('deletes a document', async () => {
    const { id } = await addDocument();

    await deleteDocument(store.admin, 1, id);

    expect(await fetchDocuments(store.admin, 1)).toEqual([]);
  });

  it('refuses to delete a brand that has a document', async () => {
    await addDocument();

    await expectProblem(deleteBrand(store.admin, 1), 409, 'in_use');
  });

  it("refuses a manager's writes", async () => {
    await expectProblem(uploadDocument(store.manager, 1, UPLOAD), 403, 'forbidden');
    await expectProblem(deleteDocument(store.manager, 1, 1), 403, 'forbidden');
  });
});
