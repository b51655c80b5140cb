import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AllParams } from '@/types/navigation';

export function useAppNavigation(): NativeStackNavigationProp<AllParams> {
  return useNavigation<NativeStackNavigationProp<AllParams>>();
}
