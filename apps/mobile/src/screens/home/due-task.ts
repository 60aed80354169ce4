import type { IconName } from '@/components/ui';
import type { Tone } from '@/config/theme';

/** A row under Home's "Due". */
export interface DueTask {
  key: string;
  icon: IconName;
  title: string;
  subtitle?: string;
  subtitleLines?: number;
  badge?: { text: string; tone: Tone };
  onPress: () => void;
}
