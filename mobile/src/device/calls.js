import { Linking } from 'react-native';

export const callAdapters = () => ({ dial: (address) => Linking.openURL(address) });
