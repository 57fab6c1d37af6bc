import { useNavigation } from '@react-navigation/native';
import { currentUser } from '@/store/signIn';

/** Goes back or, where nothing lies behind this screen, to the first one. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: currentUser() ? 'Tabs' : 'SignIn' }] });
  };
}
