// Returns a function that opens the Courses tab from any screen.
import { useNavigation } from '@react-navigation/native';

export function useOpenCatalog(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Home', params: { screen: 'Courses' } }, { pop: true });
}
