import type { AccountType, Division, EntryKind, MasterEntity } from '@toshdaftar/domain';

import type { IconAppearance } from '../basics/IconTile';

export const DIVISION_ICONS: Record<Division, IconAppearance> = {
  quarry: { icon: 'layers-outline', tone: 'accentText' },
  crusher: { icon: 'cog-outline', tone: 'info' },
  enterprise: { icon: 'business-outline', tone: 'textSecondary' },
};

export const ENTITY_ICONS: Record<MasterEntity, IconAppearance> = {
  customer: { icon: 'people-outline', tone: 'info' },
  worker: { icon: 'hammer-outline', tone: 'warning' },
  product: { icon: 'cube-outline', tone: 'accentText' },
  account: { icon: 'wallet-outline', tone: 'positive' },
  loan: { icon: 'document-text-outline', tone: 'warning' },
};

export const ACCOUNT_TYPE_ICONS: Record<AccountType, IconAppearance> = {
  cash: { icon: 'wallet-outline', tone: 'positive' },
  bank: { icon: 'card-outline', tone: 'info' },
};

export const ENTRY_KIND_ICONS: Record<EntryKind, IconAppearance> = {
  sale: { icon: 'receipt-outline', tone: 'info' },
  expense: { icon: 'arrow-up', tone: 'negative' },
  payment_in: { icon: 'arrow-down', tone: 'positive' },
  wage_paid: { icon: 'hammer-outline', tone: 'warning' },
  loan_in: { icon: 'document-text-outline', tone: 'positive' },
  loan_repay: { icon: 'document-text-outline', tone: 'warning' },
  transfer: { icon: 'swap-horizontal', tone: 'info' },
  production: { icon: 'cube-outline', tone: 'accentText' },
  extraction: { icon: 'layers-outline', tone: 'accentText' },
  blasting: { icon: 'flash-outline', tone: 'warning' },
  loading: { icon: 'download-outline', tone: 'positive' },
  adjustment: { icon: 'options-outline', tone: 'textSecondary' },
  attendance: { icon: 'calendar-outline', tone: 'info' },
  refund: { icon: 'return-up-back', tone: 'negative' },
  owner_contribution: { icon: 'enter-outline', tone: 'positive' },
  owner_withdrawal: { icon: 'exit-outline', tone: 'negative' },
};
