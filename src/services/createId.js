// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { v4 as createUuidV4 } from 'uuid';

export function createId() {
  return createUuidV4();
}
