import type { PersonalDataSource } from '../personalDataSource';
import { accountSource } from './account';
import { chatSource } from './chat';
import { notificationSource } from './notifications';
import { orderSource } from './orders';
import { postSource } from './posts';
import { safetySource } from './safety';
import { searchSource } from './search';

export const PERSONAL_DATA_SOURCES: PersonalDataSource[] = [
  accountSource,
  postSource,
  orderSource,
  chatSource,
  searchSource,
  notificationSource,
  safetySource,
];
