import type { Account, StoredCart, StoredNotification } from '../src/demo/storeData';
import { createDraft, type DraftLine, type DraftOrder } from '../src/domain/draft';
import type {
  Banner,
  Brand,
  BrandDocument,
  Category,
  Customer,
  Order,
  OrderLine,
  Product,
  Rate,
  StoreSettings,
  Ticket,
  TicketMessage,
} from '../src/services/api/schema';

// The defaults agree with each other: every id is 1, and a line is one unit of the default product.

export const BUILD_TIMESTAMP = '2025-01-15T09:00:00.000000Z';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 1,
    username: 'marta.soler',
    email: 'marta@almacenes-soler.example',
    role: 'admin',
    applicationPassword: null,
    ...overrides,
  };
}

export function buildSettings(overrides: Partial<StoreSettings> = {}): StoreSettings {
  return {
    storeName: 'Almacenes Soler',
    timeZone: 'Europe/Madrid',
    proformaDiscount: '0.00',
    priceMode: 'percent',
    abandonedCartMinutes: 60,
    updatedAt: BUILD_TIMESTAMP,
    ...overrides,
  };
}

export function buildBrand(overrides: Partial<Brand> = {}): Brand {
  return {
    id: 1,
    name: 'Valdeluna',
    minOrder: '0.00',
    minByZone: {},
    updatedAt: BUILD_TIMESTAMP,
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return { id: 1, name: 'Olive oils', parentId: null, updatedAt: BUILD_TIMESTAMP, ...overrides };
}

export function buildRate(overrides: Partial<Rate> = {}): Rate {
  return { id: 1, name: 'Shops', updatedAt: BUILD_TIMESTAMP, ...overrides };
}

/** The default name and SKU follow the id, so that a product and its lines match. */
function buildProductIdentity(productId = 1): Pick<Product, 'name' | 'sku'> {
  return { name: `Product ${productId}`, sku: `SKU-${productId}` };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: 1,
    ...buildProductIdentity(overrides.id),
    ean: null,
    brandId: 1,
    categoryIds: [],
    price: '20.00',
    stock: null,
    unitsPerCase: null,
    status: 'publish',
    ratePrices: [],
    images: [],
    updatedAt: BUILD_TIMESTAMP,
    ...overrides,
  };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    id: 1,
    name: 'Yaiza Bethencourt',
    company: 'Ultramarinos Tajinaste',
    email: null,
    customerCode: null,
    phone: null,
    taxId: null,
    address: null,
    status: 'active',
    zone: 'peninsula',
    allowedZones: [],
    paymentMethod: 'transfer',
    rateId: null,
    brandDiscounts: [],
    categoryDiscounts: [],
    lastOrder: null,
    recentProductIds: [],
    createdAt: BUILD_TIMESTAMP,
    updatedAt: BUILD_TIMESTAMP,
    ...overrides,
  };
}

export function buildDraftLine(overrides: Partial<DraftLine> = {}): DraftLine {
  return {
    productId: 1,
    ...buildProductIdentity(overrides.productId),
    qty: 1,
    unitPrice: '20.00',
    discountPercent: '0.00',
    ...overrides,
  };
}

export function buildDraft(overrides: Partial<DraftOrder> = {}): DraftOrder {
  return {
    ...createDraft('00000000-0000-4000-8000-000000000001', buildCustomer(), BUILD_TIMESTAMP),
    ...overrides,
  };
}

export function buildOrderLine(overrides: Partial<OrderLine> = {}): OrderLine {
  return {
    productId: 1,
    ...buildProductIdentity(overrides.productId),
    brandId: 1,
    brandName: 'Valdeluna',
    qty: 1,
    unitsPerCase: null,
    listPrice: '20.00',
    discountPercent: '0.00',
    priceSource: 'list',
    unitPrice: '20.00',
    lineTotal: '20.00',
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: 1,
    customerId: 1,
    customerName: 'Yaiza Bethencourt',
    customerCompany: 'Ultramarinos Tajinaste',
    customerTaxId: null,
    address: null,
    status: 'pending',
    zone: 'peninsula',
    paymentMethod: 'transfer',
    note: '',
    lines: [buildOrderLine()],
    subtotal: '20.00',
    proformaDiscountPercent: '0.00',
    proformaDiscountAmount: '0.00',
    total: '20.00',
    createdBy: { type: 'staff', id: 1, name: 'marta.soler' },
    createdAt: BUILD_TIMESTAMP,
    updatedAt: BUILD_TIMESTAMP,
    ...overrides,
  };
}

export function buildCart(overrides: Partial<StoredCart> = {}): StoredCart {
  return { customerId: 1, lines: [{ productId: 1, qty: 1 }], lastActivity: BUILD_TIMESTAMP, ...overrides };
}

export function buildTicketMessage(overrides: Partial<TicketMessage> = {}): TicketMessage {
  return {
    id: 1,
    author: 'customer',
    authorName: overrides.author === 'staff' ? 'marta.soler' : 'Yaiza Bethencourt',
    body: 'Three jars arrived broken.',
    sentAt: BUILD_TIMESTAMP,
    ...overrides,
  };
}

export function buildTicket(overrides: Partial<Ticket> = {}): Ticket {
  return {
    id: 1,
    customerId: 1,
    customerName: 'Yaiza Bethencourt',
    customerCompany: 'Ultramarinos Tajinaste',
    subject: 'Broken jars',
    status: 'open',
    messages: [buildTicketMessage()],
    createdAt: BUILD_TIMESTAMP,
    updatedAt: BUILD_TIMESTAMP,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<StoredNotification> = {}): StoredNotification {
  return {
    id: 1,
    accountId: 1,
    type: 'order_created',
    resourceId: 1,
    title: 'New order #1',
    body: 'Ultramarinos Tajinaste · €20.00',
    createdAt: BUILD_TIMESTAMP,
    read: false,
    muted: false,
    pushed: false,
    ...overrides,
  };
}

export function buildBanner(overrides: Partial<Banner> = {}): Banner {
  return {
    id: 1,
    imageSrc: '/media/banner.png',
    targetType: 'product',
    target: '1',
    placement: 'both',
    position: 0,
    updatedAt: BUILD_TIMESTAMP,
    ...overrides,
  };
}

export function buildBrandDocument(overrides: Partial<BrandDocument> = {}): BrandDocument {
  return {
    id: 1,
    brandId: 1,
    title: 'Spring catalogue',
    type: 'catalogue',
    src: '/documents/catalogue.pdf',
    fileUrl: '/documents/catalogue.pdf',
    sizeBytes: 204_800,
    updatedAt: BUILD_TIMESTAMP,
    ...overrides,
  };
}
