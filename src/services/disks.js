import { createMMKV } from 'react-native-mmkv';

// The other strategy discards the whole file on a checksum error.
const open = id => createMMKV({ id, recoveryStrategy: 'recover-on-error' });

export const openDisks = () => ({ main: open('main'), spare: open('spare') });
