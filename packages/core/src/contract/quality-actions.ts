import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  byId,
  dateField,
  download,
  idField,
  kindergartenPage,
  listOf,
  maybeNum,
  maybeStr,
  newIdField,
  noteField,
  nothing,
  pageOf,
  photoUrlsField,
  requiredText,
  sheetFormatField,
  str,
  strings,
  wasField,
} from './fields';
import { about } from './operation';

const actionStatus = z.enum(['open', 'done']);

export const actionItemSchema = z.object({
  id: str,
  /** The record, checklist, item and score are null on one that was added by hand. */
  recordId: maybeStr,
  templateId: maybeStr,
  templateName: maybeStr,
  itemId: maybeStr,
  itemText: maybeStr.default(null),
  value: maybeNum,
  maxScore: maybeNum,
  classId: str,
  className: str,
  /** The item's text, until somebody writes an instruction. */
  text: str,
  status: actionStatus,
  critical: z.boolean().default(false),
  raterNote: maybeStr,
  raterPhotoUrls: strings,
  raisedOn: str,
  dueOn: str,
  late: z.boolean(),
  repeat: z.boolean(),
  assigneeId: maybeStr,
  assigneeName: maybeStr,
  /** What was done about it. */
  note: maybeStr,
  photoUrls: strings,
  doneAt: maybeStr,
  doneOn: maybeStr.default(null),
  doneByName: maybeStr.default(null),
  /** What the first record to score its item after it was closed has shown. */
  outcome: z.enum(['confirmed', 'returned']).nullable().default(null),
  settledBy: maybeStr.default(null),
  settledOn: maybeStr.default(null),
});
export type ActionItem = z.infer<typeof actionItemSchema>;

const proof = { note: noteField.nullish(), photoUrls: photoUrlsField.optional() };
const plan = { assigneeId: idField.nullish(), dueOn: dateField.optional() };
const ids = listOf(idField, LIMITS.page, 'action items').min(1);
const text = requiredText(LIMITS.note);

const { get, patch, post } = about({
  shows: ['quality', 'forms', 'members', 'roster'],
  outdates: ['quality'],
});

export const actionOperations = {
  createActionItem: post(
    '/action-items',
    'Add an action item that no score raised',
    z.object({ id: newIdField, classId: idField, text, ...plan, critical: z.boolean().optional() }),
    actionItemSchema
  ),
  listActionItems: get(
    '/action-items',
    'Action items: open ones earliest due first, done ones latest due first, all newest first',
    kindergartenPage.extend({
      classId: idField.optional(),
      assigneeId: idField.optional(),
      /** True for those that are left to their place's teachers. */
      unassigned: z.boolean().optional(),
      status: actionStatus.optional(),
      late: z.boolean().optional(),
      critical: z.boolean().optional(),
    }),
    pageOf(actionItemSchema)
  ),
  exportActionItems: get(
    '/action-items/export',
    'A row for each action item that was raised in a period',
    z.object({
      kindergartenId: idField,
      format: sheetFormatField,
      from: dateField.optional(),
      to: dateField.optional(),
    }),
    download
  ),
  getActionItem: get('/action-items/:id', 'An action item', byId, actionItemSchema),
  updateActionItem: patch(
    '/action-items/:id',
    'Close or reopen an action item; a principal also edits it',
    byId.extend({
      status: actionStatus.optional(),
      ...proof,
      text: text.optional(),
      ...plan,
      critical: z.boolean().optional(),
      /** Only one that was added by hand can move. */
      classId: idField.optional(),
      ...wasField,
    }),
    actionItemSchema
  ),
  planActionItems: post(
    '/action-items/plan',
    'Give several action items one owner or one due date',
    z.object({
      ids,
      ...plan,
      /** What the sender saw on each. If another has changed that, `details.clashes` names the items. */
      replaces: listOf(z.object({ id: idField, ...plan }), LIMITS.page, 'action items').optional(),
    }),
    nothing
  ),
  closeActionItems: post(
    '/action-items/close',
    'Mark several action items done; proof for one that is done already is added to its own',
    z.object({ ids, ...proof }),
    nothing
  ),
};
