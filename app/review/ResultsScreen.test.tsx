import { fireEvent, screen } from '@testing-library/react-native';

import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import {
  buildBankLine,
  buildCustomer,
  buildMatch,
  buildPayment,
  buildSale,
  buildSuggestedMatch,
} from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';
import { getMonthPeriod } from '@/domain/dates';
import { getSaleStatus } from '@/domain/ledger/balances';
import { mergeChanges } from '@/domain/ledger/changes';

const period = getMonthPeriod('2026-03');
const customers = ['سامي يوسف', 'رامي صالح', 'أحمد خليل', 'هبة منصور'].map((name) => buildCustomer(name));
const [strongSale, weakSale, paidSale, openSale] = customers.map((customer) => buildSale(customer));
const DESCRIPTION = 'تحويل وارد من MAHER DARWISH رقم 55102';
const bankLines = ['SAMI YOUSEF', 'خالد صالح', 'احمد خليل', DESCRIPTION].map((text) => buildBankLine(text));
const [strongLine, weakLine, matchedLine, openLine] = bankLines;
const records = {
  customers,
  sales: [strongSale, weakSale, paidSale, openSale],
  bankLines,
  matches: [
    buildSuggestedMatch(strongSale, strongLine),
    buildSuggestedMatch(weakSale, weakLine, { score: 67, reasons: ['same_family', 'a_later_code'] }),
    buildMatch(paidSale, matchedLine),
  ],
};

function renderResults({ tab, changes = {}, adapters } = {}) {
  const route = { name: 'Results', params: { period, tab } };
  return renderApp({ records: mergeChanges(records, changes), route, adapters });
}

const pressButton = (name, index = 0) => fireEvent.press(screen.getAllByRole('button', { name })[index]);
const findTab = (name) => screen.findByRole('tab', { name });

describe('suggestions', () => {
  test('opens on them, with a score and the reasons that this release knows', async () => {
    await renderResults();
    expect(await findTab('مقترحة 2')).toBeSelected();
    for (const text of ['قوي · ثقة 80', 'الاسم بالإنجليزية', 'ثقة 67', 'العائلة نفسها']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('confirming one pays its sale', async () => {
    const { readStoredLedger } = await renderResults();
    pressButton('تأكيد');
    await findTab('مطابَقة 2');
    expect(getSaleStatus(await readStoredLedger(), strongSale)).toBe('Paid');
  });

  test('undo in the toast brings a confirmed one back', async () => {
    await renderResults();
    pressButton('تأكيد');
    fireEvent.press(await screen.findByRole('button', { name: 'تراجع' }));
    expect(await screen.findByText('تم التراجع')).toBeOnTheScreen();
    expect(await findTab('مقترحة 2')).toBeOnTheScreen();
  });

  test('rejecting one moves its line to the unmatched lines', async () => {
    await renderResults();
    pressButton('رفض');
    expect(await findTab('حوالات معلّقة 2')).toBeOnTheScreen();
  });

  test('confirming all strong ones leaves the weak one', async () => {
    await renderResults();
    pressButton('أكّد الاقتراحات القوية (1)');
    await findTab('مقترحة 1');
    expect(screen.getByText(/رامي صالح/)).toBeOnTheScreen();
  });

  test('a failed write is reported and keeps the card', async () => {
    const storage = new MemoryStorage();
    await renderResults({ adapters: { storage } });
    storage.writeLimit = storage.writeCount;
    pressButton('تأكيد');
    expect(await screen.findByText(/لم يُحفظ التغيير/)).toBeOnTheScreen();
    expect(await findTab('مقترحة 2')).toBeOnTheScreen();
  });

  test('those of another month are one tap away', async () => {
    await renderResults({ changes: { bankLines: [{ ...weakLine, date: '2026-04-02' }] } });
    pressButton('اقتراح في نيسان (4) 2026');
    expect(await screen.findByText(/رامي صالح/)).toBeOnTheScreen();
  });

  test('the search narrows them', async () => {
    await renderResults();
    pressButton('بحث');
    fireEvent.changeText(screen.getByLabelText('ابحث بالاسم أو المبلغ'), 'رامي');
    await findTab('مقترحة 1');
    expect(screen.queryByText(/سامي يوسف/)).toBeNull();
  });
});

describe('matches', () => {
  test('unlinking one reopens its sale', async () => {
    await renderResults({ tab: 'matched' });
    pressButton('فك الربط');
    expect(await findTab('فواتير معلّقة 2')).toBeOnTheScreen();
  });

  test('a leftover opens the manual link with that amount', async () => {
    await renderResults({ tab: 'matched', changes: { bankLines: [{ ...matchedLine, amount: 13_000 }] } });
    pressButton('ربط الفائض');
    expect(await screen.findByText(/0\.00.* من .*30\.00/)).toBeOnTheScreen();
  });

  test('a conflict is shown until it is acknowledged', async () => {
    await renderResults({ changes: { payments: [buildPayment(paidSale)] } });
    pressButton('راجعها (1)');
    expect(await screen.findByText(/لم يُحتسب لهذه الفاتورة .*100\.00/)).toBeOnTheScreen();
    pressButton('فهمت');
    await screen.findByText('تمت المراجعة');
    expect(screen.queryByText('مبالغ سُجّلت مرتين')).toBeNull();
  });
});

describe('unmatched sales', () => {
  test.each([
    ['نقدي، استلمت المبلغ', 'Cash', 'Paid'],
    ['محفظة، لم أستلمه بعد', 'Wallet', 'Open'],
    ['ملغاة', 'Bank', 'Cancelled'],
  ])('classifying one as %s takes it off the list', async (option, method, status) => {
    const { readStoredLedger } = await renderResults({ tab: 'unmatchedSales' });
    pressButton('تصنيف');
    fireEvent.press(await screen.findByText(option));
    await findTab('فواتير معلّقة 0');
    const ledger = await readStoredLedger();
    const sale = ledger.sales.get(openSale.id);
    expect([sale.method, getSaleStatus(ledger, sale)]).toEqual([method, status]);
  });

  test('cancelling a partly paid one asks first', async () => {
    await renderResults({
      tab: 'unmatchedSales',
      changes: { payments: [buildPayment(openSale, { amount: 1_000 })] },
    });
    pressButton('تصنيف');
    fireEvent.press(await screen.findByText('ملغاة'));
    expect(await screen.findByText('إلغاء فاتورة دُفع جزء منها؟')).toBeOnTheScreen();
  });
});

test('the unmatched sales lead to the reminders', async () => {
  const debtor = buildCustomer();
  const route = { name: 'Results', params: { period, tab: 'unmatchedSales' } };
  await renderApp({ records: { customers: [debtor], sales: [buildSale(debtor)] }, route });
  fireEvent.press(await screen.findByRole('button', { name: 'ذكّر من لم يدفع' }));
  expect(await screen.findByText('المتبقي على المحدَّدين')).toBeOnTheScreen();
});

describe('unmatched lines', () => {
  test('a period with nothing matched yet starts its run with one tap', async () => {
    await renderApp({ records: { bankLines }, route: { name: 'Results', params: { period } } });
    pressButton('طابِق');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(await screen.findByText('نتائج المطابقة')).toBeOnTheScreen();
  });

  test('a card opens the whole description', async () => {
    await renderResults({ tab: 'unmatchedLines' });
    pressButton(/^حوالة /);
    expect(await screen.findByText('البيان كما ورد في كشف البنك')).toBeOnTheScreen();
    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
  });

  test('ignoring one moves it to the ignored lines', async () => {
    await renderResults({ tab: 'unmatchedLines' });
    pressButton('تجاهل');
    expect(await screen.findByRole('button', { name: 'متجاهلة 1' })).toBeOnTheScreen();
  });

  test('an ignored one can be restored', async () => {
    await renderResults({ tab: 'unmatchedLines', changes: { bankLines: [{ ...openLine, ignored: true }] } });
    pressButton('متجاهلة 1');
    pressButton('استرجاع');
    expect(await findTab('حوالات معلّقة 1')).toBeOnTheScreen();
  });

  test('all that a search finds can be ignored at once', async () => {
    await renderResults({
      tab: 'unmatchedLines',
      changes: { bankLines: [buildBankLine('إيداع نقدي'), buildBankLine('إيداع نقدي')] },
    });
    pressButton('بحث');
    fireEvent.changeText(screen.getByLabelText('ابحث بالاسم أو المبلغ'), 'ايداع');
    fireEvent.press(await screen.findByRole('button', { name: 'تجاهل نتائج البحث (2)' }));
    expect(await screen.findByText('تم تجاهل حوالتين')).toBeOnTheScreen();
  });
});
