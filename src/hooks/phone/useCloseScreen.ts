import {useNavigation} from '@react-navigation/native';

/** Returns a function that closes this screen after a request, unless the host has left it meanwhile. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
