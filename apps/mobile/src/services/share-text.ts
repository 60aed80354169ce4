import { Share } from 'react-native';

export interface TextSharing {
  verb: 'Share' | 'Copy';
  icon: 'share-outline' | 'copy-outline';
  send: (text: string) => Promise<void>;
}

export const TEXT_SHARING: TextSharing = {
  verb: 'Share',
  icon: 'share-outline',
  send: async message => {
    await Share.share({ message });
  },
};
