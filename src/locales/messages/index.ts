import { common } from './common';
import { drafts } from './drafts';
import { enums } from './enums';
import { errors } from './errors';
import { home } from './home';
import { login } from './login';
import { navigation } from './navigation';
import { ordering } from './ordering';
import { orders } from './orders';
import { scanner } from './scanner';
import { settings } from './settings';
import { submit } from './submit';
import { validation } from './validation';

export const MESSAGES = {
  common,
  drafts,
  enums,
  errors,
  home,
  login,
  navigation,
  ordering,
  orders,
  scanner,
  settings,
  submit,
  validation,
};

type Message = string | { one: string; other: string };

/** The dotted path of each message in `T`. */
type MessagePath<T> = {
  [TKey in keyof T & string]: T[TKey] extends Message ? TKey : `${TKey}.${MessagePath<T[TKey]>}`;
}[keyof T & string];

export type MessageKey = MessagePath<{ [TArea in keyof typeof MESSAGES]: (typeof MESSAGES)[TArea]['en'] }>;
