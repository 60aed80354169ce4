import { pointsText } from '@/components/quality/wording';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { type ActionItem, instructionOf } from '@sprout/core';

/** Where an action item came from. An instruction has taken the item's place as its title. */
export const findingText = (item: ActionItem): string =>
  item.recordId
    ? dotted(
        instructionOf(item) && item.itemText,
        `${item.maxScore === 1 ? 'Answered ' : ''}${pointsText(item.value, item.maxScore)} on ${shortDay(item.raisedOn)}`,
        item.templateName
      )
    : `Added on ${shortDay(item.raisedOn)}`;
