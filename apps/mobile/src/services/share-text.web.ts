import { Clipboard } from 'react-native';

import { toast } from '@/store/overlays';

import type { TextSharing } from './share-text';

// A page on plain HTTP has neither `navigator.share` nor `navigator.clipboard`; this works on any.
export const TEXT_SHARING: TextSharing = {
  verb: 'Copy',
  icon: 'copy-outline',
  send: async text => {
    Clipboard.setString(text);
    toast('Copied');
  },
};
