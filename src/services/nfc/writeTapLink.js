import { Platform } from 'react-native';
import NfcManager, {
  Ndef,
  NdefStatus,
  NfcTech,
} from 'react-native-nfc-manager';
import { buildTapLink } from '../../domain/tapLink';
import { readUid } from './readTag';

// Android connects the first match, and cannot write NDEF through NfcA.
export const WRITE_TECHNOLOGIES = [
  NfcTech.Ndef,
  NfcTech.NdefFormatable,
  NfcTech.NfcA,
];

// Must equal applicationId in android/app/build.gradle.
const ANDROID_APPLICATION_ID = 'app.tapsince';

/** Returns the alternative NDEF messages as byte arrays, preferred first. */
function encodeMessages(uid, linkHost) {
  if (Platform.OS === 'ios') {
    return [Ndef.encodeMessage([Ndef.uriRecord(buildTapLink(uid, linkHost))])];
  }
  // `linkHost` is unused: Android opens an https tag only for a verified domain.
  const uriRecord = Ndef.uriRecord(buildTapLink(uid));
  const applicationRecord = Ndef.androidApplicationRecord(
    ANDROID_APPLICATION_ID,
  );
  return [
    Ndef.encodeMessage([uriRecord, applicationRecord]),
    Ndef.encodeMessage([uriRecord]),
  ];
}

async function writeNdefTag(messages, tryBeginWrite) {
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  const message = messages.find(bytes => bytes.length <= capacity);
  if (status !== NdefStatus.ReadWrite || !message) {
    return { status: 'writeFailed' };
  }
  if (!tryBeginWrite()) {
    return { status: 'cancelled' };
  }
  try {
    await NfcManager.ndefHandler.writeNdefMessage(message);
    return { status: 'written' };
  } catch {
    return { status: 'writeFailed' };
  }
}

async function formatBlankTag(messages, tryBeginWrite) {
  if (!tryBeginWrite()) {
    return { status: 'cancelled' };
  }
  for (const message of messages) {
    try {
      await NfcManager.ndefFormatableHandlerAndroid.formatNdef(message);
      return { status: 'written' };
    } catch {
      // A blank tag reports no capacity, so a shorter message may still fit.
    }
  }
  return { status: 'writeFailed' };
}

/** Writes the tap link for `uid`, only to the tag that has that uid. */
export async function writeTapLink({
  uid,
  linkHost,
  technology,
  tryBeginWrite,
}) {
  const presentedUid = await readUid();
  if (!presentedUid) {
    return { status: 'unreadable' };
  }
  if (presentedUid !== uid) {
    return { status: 'wrongTag', uid: presentedUid };
  }
  const messages = encodeMessages(uid, linkHost);
  switch (technology) {
    case NfcTech.Ndef:
      return writeNdefTag(messages, tryBeginWrite);
    case NfcTech.NdefFormatable:
      return formatBlankTag(messages, tryBeginWrite);
    default:
      return { status: 'writeFailed' };
  }
}
