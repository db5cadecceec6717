import { useRef, useState } from 'react';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import type { Period } from '@/domain/dates';
import { proposeSheetLayout } from '@/domain/import/layout/findTable';
import type { ImportSummary } from '@/domain/import/plan/planImport';
import type { Refusal } from '@/domain/import/refusals';
import { getDefaultKind } from '@/domain/import/review';
import { createImportSource, proposeSettings, type ImportSettings } from '@/domain/import/settings';
import type { ImportKind } from '@/domain/ledger/records';
import { useReportError } from '@/hooks/useReportError';
import type { PickedFile } from '@/services/adapters/types';
import { commitImport } from '@/services/spreadsheet/commitImport';
import { readSpreadsheet, type TextEncoding } from '@/services/spreadsheet/readSpreadsheet';

import { applySettings, startReview, type ImportReview } from './importReview';

/** A picked file whose temporary copy may be gone. */
type LoadedFile = Omit<PickedFile, 'release'>;

export type ImportStep =
  | { name: 'pick'; refused?: { file: LoadedFile; refusal: Refusal } }
  | { name: 'review'; review: ImportReview }
  | { name: 'result'; review: ImportReview; summary: ImportSummary; period: Period | null };

export interface ImportFlow {
  kind: ImportKind;
  step: ImportStep;
  /** True while a file is being read, checked or stored. */
  isBusy: boolean;
  /** Returns to the first step, and drops the work in progress. */
  restart: (kind?: ImportKind) => void;
  pickFile: () => Promise<void>;
  readFile: (file: LoadedFile, encoding: TextEncoding) => Promise<void>;
  changeSettings: (review: ImportReview, changes: Partial<ImportSettings>) => Promise<void>;
  changeSheet: (review: ImportReview, sheetIndex: number) => Promise<void>;
  changeKind: (review: ImportReview, kind: ImportKind) => Promise<void>;
  confirmImport: (review: ImportReview, forcedRowNumbers: ReadonlySet<number>) => Promise<void>;
}

/** SheetJS blocks the thread, so the progress indicator has to be on screen first. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function useImportFlow(initialKind: ImportKind | undefined): ImportFlow {
  const store = useLedgerStore();
  const { filePicker, haptics } = useAdapters();
  const reportError = useReportError();
  const [chosenKind, setChosenKind] = useState(() => initialKind ?? getDefaultKind(store.ledger));
  const [step, setStep] = useState<ImportStep>({ name: 'pick' });
  const [isBusy, setIsBusy] = useState(false);
  const latestTaskNumber = useRef(0);
  const kind = step.name === 'pick' ? chosenKind : step.review.source.kind;

  /** Shows the step that `task` resolves to, unless another task has started since. */
  async function runTask(task: () => Promise<ImportStep>): Promise<void> {
    const taskNumber = ++latestTaskNumber.current;
    setIsBusy(true);
    await waitForPaint();
    const nextStep = await task().catch(reportError);
    if (taskNumber !== latestTaskNumber.current) return;
    if (nextStep) setStep(nextStep);
    setIsBusy(false);
  }

  function runReviewTask(task: () => Promise<ImportReview>): Promise<void> {
    return runTask(async () => ({ name: 'review', review: await task() }));
  }

  function readFile(file: LoadedFile, encoding: TextEncoding): Promise<void> {
    return runTask(async () => {
      const workbook = await readSpreadsheet(file, encoding, store.createContext());
      if (!workbook.ok) return { name: 'pick', refused: { file, refusal: workbook.error } };
      const review = await startReview(store, file.name, workbook.value, kind);
      const { plan } = review;
      const hasRemedy = plan.ok || plan.error === 'mapping_required' || workbook.value.sheets.length > 1;
      return hasRemedy
        ? { name: 'review', review }
        : { name: 'pick', refused: { file, refusal: plan.error } };
    });
  }

  return {
    kind,
    step,
    isBusy,
    readFile,
    restart(nextKind = kind) {
      latestTaskNumber.current += 1;
      setChosenKind(nextKind);
      setStep({ name: 'pick' });
      setIsBusy(false);
    },
    async pickFile() {
      const file = await filePicker.pickSpreadsheet();
      if (!file) return;
      let bytes: Promise<Uint8Array> | undefined;
      const readBytes = (): Promise<Uint8Array> => (bytes ??= file.readBytes());
      await readFile({ name: file.name, size: file.size, readBytes }, 'utf-8');
      file.release();
    },
    changeSettings: (review, changes) =>
      runReviewTask(() => applySettings(store, review, { ...review.settings, ...changes })),
    changeSheet: (review, sheetIndex) =>
      runReviewTask(() => {
        const source = createImportSource(store.ledger, review.source.workbook, kind);
        const settings = proposeSettings(source, proposeSheetLayout(source, sheetIndex));
        return applySettings(store, { ...review, source }, settings);
      }),
    changeKind: ({ fileName, source }, nextKind) =>
      runReviewTask(() => startReview(store, fileName, source.workbook, nextKind)),
    confirmImport: (review, forcedRowNumbers) =>
      runTask(async () => {
        const { plan, fileName, settings } = review;
        if (!plan.ok) return { name: 'review', review };
        const summary = await commitImport(store, { plan: plan.value, fileName, forcedRowNumbers });
        haptics.signalSuccess();
        const importableSheetIndexes = review.importableSheetIndexes.filter(
          (index) => index !== settings.sheetIndex,
        );
        return {
          name: 'result',
          review: { ...review, importableSheetIndexes },
          summary,
          period: plan.value.table.period,
        };
      }),
  };
}
