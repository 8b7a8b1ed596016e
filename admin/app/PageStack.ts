import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from '../hooks/useAdminNavigation';

export const PageStack = createNativeStackNavigator<Routes>();
