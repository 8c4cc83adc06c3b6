import { View } from 'react-native';

export const SHADOW = { boxShadow: '0px 2px 8px rgba(0, 0, 0, 0.07)' };

export const Card = ({ isLarge, className = '', ...props }) => (
  <View
    style={SHADOW}
    className={`bg-card ${isLarge ? 'rounded-3xl p-5' : 'rounded-2xl'} ${className}`}
    {...props}
  />
);
