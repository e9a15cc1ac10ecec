import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '../../core/screens';

export const useStack = (): StackNavigation => useNavigation<StackNavigation>();
