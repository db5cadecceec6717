import { listDuplicateCustomers, type CustomerDetails } from '../customers/customerActions';
import { parseName, type NameError } from '../customers/customerName';
import { sumSalePayments } from '../ledger/conflicts';
import { getCustomer } from '../ledger/customerIdentity';
import type { Ledger } from '../ledger/ledger';
import { LIMITS } from '../ledger/limits';
import type { Agorot, CalendarDate, Customer, PaymentMethod, Sale } from '../ledger/records';
import { formatAmountInput, parseAmountInput, type AmountError } from '../money';
import { parsePhone } from '../phones';
import type { Result } from '../result';
import { parseOptionalText } from '../text';

export interface SaleFormValues {
  amount: string;
  /** The picked customer. While it is null, `name` and `phone` identify the customer. */
  customerId: string | null;
  name: string;
  phone: string;
  /** True once the merchant has declined the suggested customers. */
  isNewCustomer: boolean;
  date: CalendarDate;
  method: PaymentMethod;
  isPaidNow: boolean;
  reference: string;
  note: string;
}

export interface SaleFormErrors {
  amount?: AmountError | 'below_payments';
  name?: NameError | 'ambiguous' | 'duplicate';
  phone?: 'invalid' | 'not_distinct';
  reference?: 'too_long';
  note?: 'too_long';
}

/** For an existing customer, `phone` is a typed number that their record lacks. */
export type SaleCustomer =
  { kind: 'existing'; customerId: string; phone: string | null } | ({ kind: 'new' } & CustomerDetails);

export interface SaleInput extends Pick<Sale, 'amount' | 'date' | 'method' | 'reference' | 'note'> {
  customer: SaleCustomer;
  isPaidNow: boolean;
}

export interface SaleFormValidation {
  /** Null while `errors` has an entry. */
  input: SaleInput | null;
  /** Set as soon as the customer fields are valid, whatever the other fields hold. */
  customer: SaleCustomer | null;
  errors: SaleFormErrors;
}

export function createSaleFormValues(today: CalendarDate, customerId: string | null = null): SaleFormValues {
  return {
    amount: '',
    customerId,
    name: '',
    phone: '',
    isNewCustomer: false,
    date: today,
    method: 'Bank',
    isPaidNow: false,
    reference: '',
    note: '',
  };
}

export function toSaleFormValues(sale: Sale): SaleFormValues {
  return {
    ...createSaleFormValues(sale.date, sale.customerId),
    amount: formatAmountInput(sale.amount),
    method: sale.method,
    reference: sale.reference ?? '',
    note: sale.note ?? '',
  };
}

/** The least that `sale` can be edited to. Two phones can record more than its amount between them. */
export function getMinimumAmount(ledger: Ledger, sale: Sale): Agorot {
  return Math.min(sale.amount, sumSalePayments(ledger, sale.id));
}

function parseSaleAmount(text: string, minimum: Agorot): Result<Agorot, AmountError | 'below_payments'> {
  const amount = parseAmountInput(text);
  return amount.ok && amount.value < minimum ? { ok: false, error: 'below_payments' } : amount;
}

/** Of the namesakes that a typed phone does not rule out, one who has that phone comes before the rest. */
function listCandidateCustomers(ledger: Ledger, details: CustomerDetails): Customer[] {
  const duplicates = listDuplicateCustomers(ledger, details);
  const phoneOwners = details.phone ? duplicates.filter((customer) => customer.phone) : [];
  return phoneOwners.length > 0 ? phoneOwners : duplicates;
}

/** A typed name that is already in the ledger means that customer, unless the phones differ. */
function resolveCustomer(ledger: Ledger, values: SaleFormValues): Omit<SaleFormValidation, 'input'> {
  if (values.customerId !== null) {
    const customerId = getCustomer(ledger, values.customerId)?.id ?? values.customerId;
    return { customer: { kind: 'existing', customerId, phone: null }, errors: {} };
  }
  const name = parseName(values.name);
  const phone = parsePhone(values.phone);
  const phoneError = !phone.ok && phone.error === 'invalid' ? phone.error : undefined;
  if (!name.ok || phoneError) {
    return { customer: null, errors: { name: name.ok ? undefined : name.error, phone: phoneError } };
  }

  const details = { name: name.value, phone: phone.ok ? phone.value : null };
  const [candidate, ...otherCandidates] = listCandidateCustomers(ledger, details);
  if (!candidate) return { customer: { kind: 'new', ...details }, errors: {} };
  if (values.isNewCustomer) {
    const isPhoneSufficient = [candidate, ...otherCandidates].every((customer) => customer.phone);
    return { customer: null, errors: isPhoneSufficient ? { phone: 'not_distinct' } : { name: 'duplicate' } };
  }
  if (otherCandidates.length > 0) return { customer: null, errors: { name: 'ambiguous' } };
  return {
    customer: { kind: 'existing', customerId: candidate.id, phone: candidate.phone ? null : details.phone },
    errors: {},
  };
}

/** `sale` is the sale being edited, or undefined for a new one. */
export function validateSaleForm(ledger: Ledger, values: SaleFormValues, sale?: Sale): SaleFormValidation {
  const amount = parseSaleAmount(values.amount, sale ? getMinimumAmount(ledger, sale) : 0);
  const reference = parseOptionalText(values.reference, LIMITS.referenceLength);
  const note = parseOptionalText(values.note, LIMITS.noteLength);
  const { customer, errors } = resolveCustomer(ledger, values);
  if (!amount.ok) errors.amount = amount.error;
  if (!reference.ok) errors.reference = reference.error;
  if (!note.ok) errors.note = note.error;
  if (!customer || !amount.ok || !reference.ok || !note.ok) return { input: null, customer, errors };

  const input: SaleInput = {
    customer,
    amount: amount.value,
    date: values.date,
    method: values.method,
    isPaidNow: values.isPaidNow && values.method !== 'Bank',
    reference: reference.value,
    note: note.value,
  };
  return { input, customer, errors };
}
