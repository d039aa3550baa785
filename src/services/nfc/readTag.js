import NfcManager, { NfcTech } from 'react-native-nfc-manager';
import { normalizeUid } from '../../domain/uid';

// On iOS, Ndef matches every tag. Without it, a tag that is not MIFARE is
// ignored until the timeout.
export const READ_TECHNOLOGIES = [NfcTech.NfcA, NfcTech.Ndef];

const ANDROID_TYPE_A_CLASS = 'android.nfc.tech.NfcA';

/** iOS reports one `tech`; Android reports a list of `techTypes`. */
function isTypeA({ tech, techTypes, applicationData }) {
  if (tech === NfcTech.IsoDep) {
    // An ISO 7816 tag is Type A or B, and only Type B has application data.
    return !applicationData?.length;
  }
  return (
    tech === NfcTech.MifareIOS || techTypes?.includes(ANDROID_TYPE_A_CLASS)
  );
}

/** Resolves to the presented tag's uid, or null unless it is a Type A tag. */
export async function readUid() {
  const nativeTag = await NfcManager.getTag({ readNdef: false });
  return nativeTag && isTypeA(nativeTag) ? normalizeUid(nativeTag.id) : null;
}

/** Needs no connection on Android, which reads the uid during discovery. */
export async function readTag() {
  const uid = await readUid();
  return uid ? { status: 'read', uid } : { status: 'unreadable' };
}
