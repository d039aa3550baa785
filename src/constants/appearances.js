export const APPEARANCE_OPTIONS = ['system', 'light', 'dark'];
