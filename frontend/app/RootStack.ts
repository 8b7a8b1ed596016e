import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from '../hooks/useAppNavigation';

export const RootStack = createNativeStackNavigator<Routes>();
