import { TAP_LINK_AUTHORITY, TAP_LINK_SCHEME } from '../constants/tapLink';
import { normalizeUid } from './uid';

const APP_ORIGIN = `${TAP_LINK_SCHEME}://${TAP_LINK_AUTHORITY}`;

// React Native's URL class returns an empty host and path for custom schemes.
const TAP_LINK_PATTERN = /^([A-Za-z]+:\/\/[A-Za-z0-9.-]+)\/tap\?u=(\w+)$/;

function getOrigin(linkHost) {
  return linkHost ? `https://${linkHost.toLowerCase()}` : APP_ORIGIN;
}

/** Returns the https form when `linkHost` is set, else the custom-scheme form. */
export function buildTapLink(uid, linkHost) {
  return `${getOrigin(linkHost)}/tap?u=${uid}`;
}

/** Returns the uid in `url`, or null unless `url` is a well-formed tap link. */
export function parseTapLink(url, linkHost) {
  const match = typeof url === 'string' && TAP_LINK_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  const [, origin, uid] = match;
  const acceptedOrigins = [APP_ORIGIN, getOrigin(linkHost)];
  return acceptedOrigins.includes(origin.toLowerCase())
    ? normalizeUid(uid)
    : null;
}
