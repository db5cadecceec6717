export type SheetJs = typeof import('xlsx');

/** Evaluates SheetJS on first use, which keeps it out of the app's start-up. */
export function loadSheetJs(): SheetJs {
  // Metro defers a `require` in a function. `import()` would need a separate bundle in development.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('xlsx') as SheetJs;
}
