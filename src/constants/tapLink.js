// Both values are written to physical tags and can never change.
export const TAP_LINK_SCHEME = 'tapsince';
export const TAP_LINK_AUTHORITY = 'app';
