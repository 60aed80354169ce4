import { View } from 'react-native';

import { GROUP_BOX, type ScoreGroupProps } from './common';

export const ScoreGroup = ({ label, children }: ScoreGroupProps) => (
  <View role="radiogroup" aria-label={label} className={GROUP_BOX}>
    {children}
  </View>
);
