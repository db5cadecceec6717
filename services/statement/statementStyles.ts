export const STATEMENT_FONT_FAMILY = 'Statement';

/**
 * Every block has a fixed height, so that the row counts in `statementHtml.ts` fit a page in both
 * WebViews. WebKit lays A4 out as about 744 by 1052 pixels and Chromium as 793 by 1122. Margins are
 * padding, because only Android reads them from `@page`.
 */
export const STATEMENT_STYLES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 13px/20px ${STATEMENT_FONT_FAMILY}, sans-serif; color: #111827; background: #ffffff; }
b, h1, th { font-weight: 700; }
.page { padding: 44px 44px 0; }
.page + .page { page-break-before: always; }
.muted { color: #566479; }
.number { direction: ltr; unicode-bidi: isolate; white-space: nowrap; }
.single-line, td { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.name { max-height: 56px; overflow: hidden; overflow-wrap: anywhere; font-size: 22px; line-height: 28px; }
.name.long { font-size: 13px; line-height: 18px; }

.letterhead { display: flex; height: 72px; padding-bottom: 12px; align-items: center; border-bottom: 2px solid #2563eb; }
.letterhead .name { flex: 1; margin-left: 24px; }
.title { text-align: left; }
.title h1 { font-size: 22px; line-height: 32px; color: #2563eb; }

.parties { display: flex; height: 140px; align-items: center; }
.customer { flex: 1; min-width: 0; margin-left: 24px; }
.balance { min-width: 220px; padding: 14px 20px; border-radius: 12px; text-align: center; color: #1d4ed8; background: #e6eefe; }
.balance.settled { color: #15803d; background: #dcfce7; }
.balance b { display: block; font-size: 28px; line-height: 42px; }

.continuation { display: flex; height: 36px; }
.continuation b { flex: 1; margin-left: 24px; }
.period { height: 28px; }

table { width: 100%; table-layout: fixed; border-collapse: collapse; }
th, td { height: 30px; padding: 0 10px; text-align: right; border-bottom: 1px solid #dbe3ee; }
th { color: #566479; background: #f5f7fb; white-space: nowrap; }
.date { width: 104px; }
.amount { width: 112px; }
td.amount { text-overflow: clip; }
.credit { color: #15803d; }
.total td { height: 36px; font-weight: 700; background: #f5f7fb; border-top: 2px solid #111827; border-bottom: 0; }

footer { display: flex; height: 44px; align-items: flex-end; justify-content: space-between; font-size: 11px; color: #566479; }
footer svg { width: 16px; height: 16px; margin-left: 6px; vertical-align: middle; }
`;
