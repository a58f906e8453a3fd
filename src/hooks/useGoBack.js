import { useNavigation } from '@react-navigation/native';

export function useGoBack() {
  const navigation = useNavigation();

  // A second tap, or a request that ends late, must not close another screen.
  return function goBack() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
