import { View } from 'react-native';

export const Ground = () => (
  <View className="absolute inset-0 bg-gradient-to-b from-ground to-groundEnd" />
);
