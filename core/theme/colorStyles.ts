import { createRecord } from '@/domain/collections';

import { createStyles } from './createStyles';
import { getForegroundColor, type ForegroundColor, type Tone } from './tokens';

const TONES: readonly Tone[] = ['success', 'warning', 'danger', 'info', 'neutral'];
const FOREGROUND_COLORS: readonly ForegroundColor[] = ['text', 'muted', 'primary', 'onPrimary', ...TONES];

/** A text style for each colour, so that a row creates no style objects when it renders. */
export const useForegroundStyles = createStyles((theme) =>
  createRecord(FOREGROUND_COLORS, (color) => ({ color: getForegroundColor(theme, color) })),
);

export const useFillStyles = createStyles(({ tones }) =>
  createRecord(TONES, (tone) => ({ backgroundColor: tones[tone].fill })),
);
