import { banners } from './banners';
import { brands } from './brands';
import { carts } from './carts';
import { categories } from './categories';
import { common } from './common';
import { customers } from './customers';
import { drafts } from './drafts';
import { enums } from './enums';
import { errors } from './errors';
import { firstSteps } from './firstSteps';
import { home } from './home';
import { importReport } from './importReport';
import { lock } from './lock';
import { login } from './login';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { orderDocument } from './orderDocument';
import { ordering } from './ordering';
import { orders } from './orders';
import { photos } from './photos';
import { products } from './products';
import { pushMessages } from './pushMessages';
import { scanner } from './scanner';
import { settings } from './settings';
import { storeSettings } from './storeSettings';
import { submit } from './submit';
import { tickets } from './tickets';
import { transfer } from './transfer';
import { validation } from './validation';

export const MESSAGES = {
  banners,
  brands,
  carts,
  categories,
  common,
  customers,
  drafts,
  enums,
  errors,
  firstSteps,
  home,
  importReport,
  lock,
  login,
  navigation,
  notifications,
  orderDocument,
  ordering,
  orders,
  photos,
  products,
  pushMessages,
  scanner,
  settings,
  storeSettings,
  submit,
  tickets,
  transfer,
  validation,
};

type Message = string | { one: string; other: string };

/** The dotted path of each message in `T`. */
type MessagePath<T> = {
  [TKey in keyof T & string]: T[TKey] extends Message ? TKey : `${TKey}.${MessagePath<T[TKey]>}`;
}[keyof T & string];

export type MessageKey = MessagePath<{ [TArea in keyof typeof MESSAGES]: (typeof MESSAGES)[TArea]['en'] }>;
