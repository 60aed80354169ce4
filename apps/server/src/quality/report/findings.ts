import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { actionTitle, instructionOf } from '@sprout/core';

import { standingOf, type Finding, type ReportContent } from './content';
import { counted } from './story';
import {
  drawPhoto,
  heightOf,
  ink,
  page,
  textStyles,
  type PdfWriter,
  type TextStyle,
} from '../../files/pdf';

const OUTCOME_WIDTH = 84;
const PHOTO = { width: 64, height: 48 };
const PADDING = 3;
/** A longer note is cut short here. The action items' export has it whole. */
const MOST_LINES = 4;

type Part = [text: string | false | null, style: TextStyle];

const SMALL: TextStyle = { size: 8 };
const FAINT: TextStyle = { size: 8, color: ink.muted };

const day = (date: string): string => format(parseISO(date), 'd MMM yyyy');
const dotted = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

/** Put right, and neither critical nor back again. */
const isRoutine = (item: Finding): boolean =>
  !item.critical && item.status === 'done' && item.outcome !== 'returned';

function outcomeOf(item: Finding): Part[] {
  const heading = (text: string, color: string): Part => [text, { size: 8.5, bold: true, color }];
  const since: Part = [item.settledOn && day(item.settledOn), FAINT];
  return {
    open: [
      heading(item.late ? 'Open, late' : 'Open', item.late ? ink.low : ink.middle),
      [`due ${day(item.dueOn)}`, FAINT],
    ],
    returned: [heading('Returned', ink.low), since],
    confirmed: [heading('Confirmed', ink.high), since],
    closed: [heading('Closed', ink.action), [item.recordId && 'not checked again yet', FAINT]],
  }[standingOf(item)] as Part[];
}

function accountOf(item: Finding): Part[] {
  const { itemText, critical, value, maxScore, doneOn, doneByName, note, photoUrls } = item;
  const instruction = itemText !== null && instructionOf(item);
  const title = actionTitle({ itemText, text: itemText ?? item.text });
  const score = maxScore !== null && maxScore > 1 && `${value} of ${maxScore}`;
  const unprinted = photoUrls.length - Number(item.proof !== null);
  const closing = `Closed${doneOn ? ` ${day(doneOn)}` : ''}${doneByName ? ` by ${doneByName}` : ''}`;
  const owner = item.status === 'open' && item.assigneeName && `with ${item.assigneeName}`;
  const found = dotted(
    day(item.raisedOn),
    item.templateName ?? 'Added by hand',
    score,
    item.repeat && 'repeat',
    owner
  );
  const action = instruction && `Action: ${instruction}`;
  const done = item.status === 'done' && (note ? `${closing}: ${note}` : closing);
  const leftOut = done && unprinted > 0 && `${counted(unprinted, 'photo')} not printed`;
  if (isRoutine(item))
    return [
      [dotted(title, found), SMALL],
      [dotted(leftOut, action, done), FAINT],
    ];
  return [
    [
      critical ? `Critical. ${title}` : title,
      { size: 9, bold: true, color: critical ? ink.low : ink.text },
    ],
    [found, FAINT],
    [item.raterNote && `Seen: ${item.raterNote}`, SMALL],
    [action, SMALL],
    [done, SMALL],
    [leftOut, FAINT],
  ];
}

async function drawFinding(pdf: PdfWriter, item: Finding, onNewPage: () => void): Promise<void> {
  const proof = item.status === 'done' ? item.proof : null;
  const outcomeX = page.left + page.width - OUTCOME_WIDTH;
  const width = page.width - OUTCOME_WIDTH - 10 - (proof ? PHOTO.width + 10 : 0);
  const linesOf = (parts: Part[], room: number) =>
    parts.flatMap(([text, style]) =>
      text ? pdf.typesetter.wrap(text, room, style, MOST_LINES) : []
    );
  const [account, outcome] = [
    linesOf(accountOf(item), width),
    linesOf(outcomeOf(item), OUTCOME_WIDTH),
  ];
  const height =
    Math.max(heightOf(account), heightOf(outcome), proof ? PHOTO.height : 0) + 2 * PADDING;
  if (pdf.y + height > page.bottom) {
    pdf.newPage();
    onNewPage();
  }
  const y = pdf.y + PADDING;
  pdf.rule(pdf.y);
  pdf.typesetter.draw(account, { x: page.left, y, width });
  pdf.typesetter.draw(outcome, { x: outcomeX, y, width: OUTCOME_WIDTH });
  if (proof) await drawPhoto(pdf, proof, { x: outcomeX - PHOTO.width - 10, y, ...PHOTO });
  pdf.space(height);
}

/** Each place's findings, those that matter most first. */
export async function drawFindings(
  pdf: PdfWriter,
  groups: ReportContent['findings']
): Promise<void> {
  for (const { place, items } of groups) {
    const tally = (['open', 'returned', 'closed', 'confirmed'] as const).map(standing => {
      const count = items.filter(item => standingOf(item) === standing).length;
      return count > 0 && `${count} ${standing}`;
    });
    pdf.space(10);
    pdf.keep(130);
    pdf.paragraph(place, { size: 11, bold: true });
    pdf.space(-4);
    pdf.paragraph(dotted(...tally), textStyles.small);
    for (const item of items)
      await drawFinding(pdf, item, () => pdf.paragraph(`${place}, continued`, textStyles.label));
  }
}
