import { randomUUID } from 'node:crypto';

import type {
  AccountInput,
  BusinessChanges,
  CustomerInput,
  LoanInput,
  ProductInput,
  WorkerInput,
} from '@toshdaftar/domain';

function addId<const Fields extends object>(fields: Fields): Fields & { id: string } {
  return { id: randomUUID(), ...fields };
}

export const BUSINESS: BusinessChanges = {
  name: 'Oqtosh Karyer',
  divisions: ['quarry', 'crusher', 'enterprise'],
  telegramChatId: '-1001234567890',
  defaultRates: { monthly: 4_500_000, daily: 180_000, trip: 35_000, tonne: 2_500 },
  onboardingDismissed: true,
};

export const ACCOUNTS = {
  cash: addId({ name: 'Asosiy kassa', type: 'cash', openingBalance: 24_000_000 }),
  bank: addId({ name: 'Hisob raqami', type: 'bank', openingBalance: 86_000_000 }),
} satisfies Record<string, AccountInput>;

export const PRODUCTS = {
  gravel: addId({
    name: 'Shagʻal 5–20',
    unit: 't',
    density: 1.45,
    minPrice: 55_000,
    maxPrice: 80_000,
    divisionIds: ['quarry'],
  }),
  sand: addId({
    name: 'Qum',
    unit: 'm3',
    density: 1.6,
    minPrice: 70_000,
    maxPrice: 110_000,
    divisionIds: ['quarry'],
  }),
  stone: addId({ name: 'Marmar toshi', unit: 't', density: 1.7, divisionIds: ['quarry', 'crusher'] }),
  microcalcite: addId({
    name: 'Mikrokalsit 100',
    unit: 'bag',
    bagKg: 25,
    minPrice: 9_000,
    maxPrice: 14_000,
    divisionIds: ['crusher'],
  }),
  haulage: addId({ name: 'Yuk tashish', unit: 't', tracksStock: false, divisionIds: ['quarry'] }),
} satisfies Record<string, ProductInput>;

export const WORKERS = {
  excavatorOperator: addId({ name: 'Rustam Qodirov', divisionId: 'quarry', payBasis: 'tonne', rate: 5_000 }),
  quarryDriver: addId({ name: 'Jasur Toʻxtayev', divisionId: 'quarry', payBasis: 'trip', rate: 90_000 }),
  deliveryDriver: addId({ name: 'Шерзод Алимов', divisionId: 'quarry', payBasis: 'trip', rate: 45_000 }),
  blaster: addId({
    name: 'Виктор Ким',
    divisionId: 'quarry',
    payBasis: 'daily',
    rate: 450_000,
    openingUnpaid: 900_000,
  }),
  mechanic: addId({ name: 'Ulugʻbek Saidov', divisionId: 'quarry', payBasis: 'monthly', rate: 6_200_000 }),
  crusherOperator: addId({ name: 'Farhod Mirzayev', divisionId: 'crusher', payBasis: 'tonne', rate: 32_000 }),
  packer: addId({ name: 'Ёқуб Раҳимов', divisionId: 'crusher', payBasis: 'daily', rate: 220_000 }),
  guard: addId({ name: 'Olim Hamidov', payBasis: 'monthly', rate: 3_600_000 }),
} satisfies Record<string, WorkerInput>;

// The 00 after the country code belongs to no operator, so these numbers reach nobody.
export const QUARRY_CUSTOMERS: CustomerInput[] = [
  addId({ name: 'Zarafshon Yoʻl Qurilish', phoneNumber: '+998 00 123 45 67', openingDebt: 14_500_000 }),
  addId({ name: 'Nurobod Beton MChJ', phoneNumber: '+998 00 234 56 78', openingDebt: 6_200_000 }),
  addId({ name: 'ООО «Мостстрой-Азия»', phoneNumber: '+998 00 345 67 89', note: 'Оплата перечислением' }),
  addId({ name: 'Anvar aka', phoneNumber: '+998 00 456 78 90' }),
  addId({ name: 'Baraka Qurilish', phoneNumber: '+998 00 567 89 01' }),
];

export const CRUSHER_CUSTOMERS: CustomerInput[] = [
  addId({ name: 'Rangli Boʻyoq MChJ', phoneNumber: '+998 00 678 90 12', openingDebt: 8_000_000 }),
  addId({ name: 'Пласт Профиль', phoneNumber: '+998 00 789 01 23' }),
  addId({ name: 'Quruq Qorishma Servis', phoneNumber: '+998 00 890 12 34' }),
];

export const OCCASIONAL_CUSTOMERS = {
  overdue: addId({
    name: 'ЧП Шукуров',
    phoneNumber: '+998 00 901 23 45',
    openingDebt: 3_400_000,
    note: 'Обещал заплатить после сдачи объекта',
  }),
  prepaid: addId({ name: 'Yangi Hayot Fermer Xoʻjaligi', phoneNumber: '+998 00 012 34 56' }),
} satisfies Record<string, CustomerInput>;

export const LOAN: Omit<LoanInput, 'startDate'> = addId({
  lender: 'Vodiy Bank',
  principal: 120_000_000,
  ratePct: 24,
});

export const VEHICLE_PLATES = [
  '30 A 417 KB',
  '30 812 DAA',
  '85 M 093 NA',
  '01 654 TBA',
  '30 H 275 OA',
  '25 338 RAA',
];
