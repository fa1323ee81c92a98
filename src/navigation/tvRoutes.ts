import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';

export type TvStackParamList = {
  Home: undefined;
  Demo: undefined;
  Setup: undefined;
  AdminPin: undefined;
  Admin: undefined;
};

export function useTvNavigation(): StackNavigationProp<TvStackParamList> {
  return useNavigation();
}
