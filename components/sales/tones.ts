import type { Tone } from '@/core/theme/tokens';
import type { SaleStatus } from '@/domain/ledger/records';
import type { AgeBand } from '@/domain/sales/ageBands';

export const SALE_STATUS_TONES: Record<SaleStatus, Tone> = {
  Open: 'warning',
  Paid: 'success',
  Cancelled: 'neutral',
};

export const AGE_BAND_TONES: Record<AgeBand, Tone> = {
  withinWeek: 'info',
  withinMonth: 'warning',
  older: 'danger',
};
