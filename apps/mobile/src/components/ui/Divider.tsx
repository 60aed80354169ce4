import { View } from 'react-native';

export const Divider = () => <View className="h-px bg-line" />;
