import { Share } from 'react-native';

export const createPhoneDiagnostics = () => ({
  onCrash: handler => {
    const systemHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      try {
        handler(error);
      } finally {
        systemHandler(error, isFatal);
      }
    });
  },
  share: message => Share.share({ message }),
});
