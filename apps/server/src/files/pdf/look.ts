/** The app's light colours. Paper has no dark mode. */
export const ink = {
  text: '#1f242e',
  muted: '#606876',
  border: '#dcdfe5',
  panel: '#f0f1f5',
  paper: '#ffffff',
  action: '#135bec',
  actionTint: '#e3ecfd',
  low: '#b91c1c',
  lowTint: '#fee2e2',
  middle: '#92400e',
  middleTint: '#fef3c7',
  high: '#166534',
  highTint: '#dcfce7',
} as const;

export interface TextStyle {
  /** In points. */
  size: number;
  bold?: boolean;
  /** As `#rrggbb`. */
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export const textStyles = {
  title: { size: 22, bold: true },
  heading: { size: 13, bold: true },
  strong: { size: 10, bold: true },
  body: { size: 10 },
  muted: { size: 10, color: ink.muted },
  small: { size: 8.5, color: ink.muted },
  label: { size: 8, bold: true, color: ink.muted },
} as const satisfies Record<string, TextStyle>;

/** An A4 page, in points. */
export const page = { left: 48, top: 72, bottom: 780, width: 499.28 } as const;

/** The space between blocks that belong together. */
export const GAP = 8;
