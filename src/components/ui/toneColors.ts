export const TONE_COLORS = { positive: 'success', negative: 'warning', neutral: 'muted' } as const;
