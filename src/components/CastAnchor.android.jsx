import { View } from 'react-native';
import { CastButton } from 'react-native-google-cast';

const HIDDEN = { position: 'absolute', opacity: 0, pointerEvents: 'none' };
const SIZE = { width: 1, height: 1 };

/** Android opens the system's picker by clicking a Cast button on screen. */
export const CastAnchor = () => (
  <View aria-hidden style={HIDDEN}>
    <CastButton style={SIZE} />
  </View>
);
