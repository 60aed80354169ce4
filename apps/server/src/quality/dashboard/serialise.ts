import type { QualityDashboard } from '@sprout/core';

import { JsonWriter } from './json-writer';
import type { Serialised } from '../../db/serialised';
import { toJson } from '../../db/tables/common';

const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

const TEMPLATE_ID = utf8('{"templateId":');
const FIRST_CLASS_ID = utf8('{"classId":');
const CLASS_ID = utf8(',"classId":');
const DIMENSION_ID = utf8(',"dimensionId":');
const PERCENT = utf8(',"percent":');
const RECORDS = utf8(',"records":');
const LAST_ON = utf8(',"lastOn":');
const SELFCHECK = utf8(',"selfcheck":');
const INSPECTION = utf8(',"inspection":');
const BETWEEN_OBJECTS = utf8('},');

/** The same list is answered until the checks in it change. */
const overdueBytes = new WeakMap<QualityDashboard['overdue'], Uint8Array>();

/** A field after the first that lists objects. `write` opens each, and leaves it open. */
function writeList<T>(
  json: JsonWriter,
  field: string,
  items: readonly T[],
  write: (item: T) => void
): void {
  json.text(`,"${field}":[`);
  for (let at = 0; at < items.length; at++) {
    if (at > 0) json.bytes(BETWEEN_OBJECTS);
    write(items[at]!);
  }
  json.text(items.length > 0 ? '}]' : ']');
}

const writeOpen = (json: JsonWriter, fields: object): JsonWriter =>
  json.text(toJson(fields).slice(0, -1));

/** The cells are most of the answer and repeat a few ids, which are copied from where they first stand. */
function writeCells(json: JsonWriter, cells: QualityDashboard['cells']): void {
  const dimensions = new Map<string, Uint8Array>();
  let row: { templateId: string; classId: string; opening: Uint8Array } | undefined;
  writeList(json, 'cells', cells, ({ templateId, classId, dimensionId, percent, records }) => {
    if (classId === row?.classId && templateId === row.templateId) json.bytes(row.opening);
    else {
      const { place } = json;
      json.bytes(TEMPLATE_ID).string(templateId).bytes(CLASS_ID).string(classId).bytes(PERCENT);
      row = { templateId, classId, opening: json.since(place) };
    }
    const { place } = json.figure(percent);
    const dimension = dimensions.get(dimensionId);
    if (dimension) json.bytes(dimension);
    else {
      json.bytes(DIMENSION_ID).string(dimensionId).bytes(RECORDS);
      dimensions.set(dimensionId, json.since(place));
    }
    json.count(records);
  });
}

function writeTemplate(
  json: JsonWriter,
  { classScores, comparison, ...rest }: QualityDashboard['templates'][number]
): void {
  writeOpen(json, rest);
  writeList(json, 'classScores', classScores, ({ classId, percent, records, lastOn }) => {
    json.bytes(FIRST_CLASS_ID).string(classId).bytes(PERCENT).figure(percent);
    json.bytes(RECORDS).count(records).bytes(LAST_ON).string(lastOn);
  });
  writeList(json, 'comparison', comparison, ({ classId, selfcheck, inspection }) => {
    json.bytes(FIRST_CLASS_ID).string(classId).bytes(SELFCHECK).figure(selfcheck);
    json.bytes(INSPECTION).figure(inspection);
  });
}

export function serialiseDashboard({
  cells,
  overdue,
  templates,
  ...rest
}: QualityDashboard): Serialised<QualityDashboard> {
  const checks = overdueBytes.get(overdue) ?? utf8(`,"overdue":${toJson(overdue)}`);
  overdueBytes.set(overdue, checks);
  const json = writeOpen(new JsonWriter(), rest).bytes(checks);
  writeCells(json, cells);
  writeList(json, 'templates', templates, template => writeTemplate(json, template));
  return json.text('}').finish();
}
