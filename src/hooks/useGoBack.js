import { useNavigation } from '@react-navigation/native';

/** Returns a `goBack` that leaves one screen even if it is pressed twice. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
