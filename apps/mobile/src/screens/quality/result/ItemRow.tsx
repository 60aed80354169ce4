import { View } from 'react-native';

import { pointsText } from '@/components/quality/wording';
import { Badge, Icon, Text } from '@/components/ui';
import { dotted } from '@/utils/wording';

import type { ItemLine } from './itemLines';
import { Remark } from '../parts/Remark';

interface ItemRowProps {
  line: ItemLine;
}

export const ItemRow = ({ line }: ItemRowProps) => {
  const { text, maxScore, score, low, critical, subgroup } = line;
  const value = score?.value ?? null;
  const others = dotted(critical && 'Critical', ...line.others);

  return (
    <View className="gap-2 py-3">
      <View className="flex-row items-start gap-2.5">
        <View className="min-w-0 flex-1">
          {!!subgroup && <Text variant="caption">{subgroup}</Text>}
          <Text variant="strong">{text}</Text>
          {!!others && <Text variant="caption">{others}</Text>}
        </View>
        <View className="flex-row items-center gap-1.5">
          {low && <Icon name="flag" size={14} color="low" />}
          <Badge
            text={value === null ? 'N/A' : pointsText(value, maxScore)}
            tone={low ? 'low' : 'neutral'}
          />
        </View>
      </View>
      <Remark label="Seen" note={score?.note} photos={score?.photoUrls} />
    </View>
  );
};
