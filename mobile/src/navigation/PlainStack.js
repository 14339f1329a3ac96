import { Stack } from 'expo-router';

const STACK_OPTIONS = { headerShown: false };

export const PlainStack = ({ screenLayout }) => <Stack screenOptions={STACK_OPTIONS} screenLayout={screenLayout} />;
