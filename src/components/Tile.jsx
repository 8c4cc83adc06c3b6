import { Text, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { Icon } from './Icon';

const EMOJI = { fontSize: 20 };

/** An emoji or an icon on a tint. With large text the words get its room. */
export const Tile = ({ emoji, icon }) => {
  if (useAppearance().isLargeText) return null;
  const isWarning = icon === 'warning';
  return (
    <View
      aria-hidden
      className={`h-10 w-10 items-center justify-center rounded-xl ${isWarning ? 'bg-warningTint' : 'bg-tint'}`}
    >
      {emoji ? (
        <Text allowFontScaling={false} style={EMOJI}>
          {emoji}
        </Text>
      ) : (
        <Icon name={icon} tone={isWarning ? 'warning' : 'accent'} />
      )}
    </View>
  );
};

export const Medallion = ({ icon, size = 64, isDanger }) => {
  if (useAppearance().isLargeText) return null;
  return (
    <View
      className={`items-center justify-center self-center rounded-full ${isDanger ? 'bg-errorTint' : 'bg-tint'}`}
      style={{ width: size, height: size }}
    >
      <Icon
        name={icon}
        tone={isDanger ? 'error' : 'accent'}
        size={size * 0.4}
      />
    </View>
  );
};
