import { Disclosure, Text } from '@/components/ui';

import { LevelKey } from './LevelKey';

interface LevelGuideProps {
  levels: readonly string[];
  descriptions: readonly string[];
  value: number | null;
}

/** Describes the chosen level in a row of fixed height, so a tap moves nothing. It unfolds to all five. */
export const LevelGuide = ({ levels, descriptions, value }: LevelGuideProps) => {
  const chosen = value === null ? undefined : descriptions[value - 1];

  return (
    <Disclosure
      className="-my-1"
      summary={
        <Text variant="caption" color={chosen ? 'ink' : 'action'} numberOfLines={2}>
          {chosen || 'What each level looks like'}
        </Text>
      }
    >
      <LevelKey levels={levels} descriptions={descriptions} />
    </Disclosure>
  );
};
