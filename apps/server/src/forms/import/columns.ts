import { type ApiError, foldText, FORM_COLUMNS, FORM_WORDS, type FormKind } from '@sprout/core';

import { badLines, MOST_COLUMNS, type Row } from './table';

/** The names that each column goes by. Where a file has several of them, the earliest here wins. */
const HEADERS = {
  group: 'dimension domain section category area 维度 评价维度 领域 类别 一级指标',
  text: 'criterion criteria indicator item question 项目 指标 检查项目 检查内容 评价内容 评价指标 二级指标',
  maxScore: 'maxscore maximumscore maxpoint maximumpoint max maximum point outof 分值 满分 最高分',
  guidance: 'guidance whattolookfor description note 说明 观察要点 评分标准 备注',
};

type Column = keyof typeof HEADERS;

/** Where the header row is, and each column's index in it, or -1. */
export type Header = Row & Record<Column, number>;

/** The header may follow this many rows of titles. */
export const HEADER_SEARCH_ROWS = 50;

/** "Max. Points (0-10)" reads as "maxpoint". */
const headerKey = (cell: string): string =>
  foldText(cell.slice(0, 100))
    .replace(/\([^()]*\)|\P{L}/gu, '')
    .replace(/s$/, '');

function columnsNamed(column: Column, keys: string[]): number[] {
  const name = HEADERS[column].split(' ').find(candidate => keys.includes(candidate));
  return keys.flatMap((key, index) => (key === name ? [index] : []));
}

export function isHeader(cells: string[]): boolean {
  const keys = cells.slice(0, MOST_COLUMNS).map(headerKey);
  return columnsNamed('group', keys).length > 0 && columnsNamed('text', keys).length > 0;
}

export const findHeader = (rows: Row[]): Row | undefined =>
  rows.slice(0, HEADER_SEARCH_ROWS).find(row => isHeader(row.cells));

export function readHeader(rows: Row[], kind: FormKind): Header {
  const row = findHeader(rows);
  const refusal = (message: string): ApiError =>
    badLines([{ line: (row ?? rows[0])?.line ?? 1, message }]);
  if (!row) {
    const needed = FORM_COLUMNS[kind].slice(0, -1).join(', ');
    throw refusal(
      `No header row was found. A ${FORM_WORDS[kind].form} needs the columns ${needed}`
    );
  }

  const keys = row.cells.slice(0, MOST_COLUMNS).map(headerKey);
  const indexOf = (column: Column): number => {
    const [first = -1, second] = columnsNamed(column, keys);
    if (second !== undefined)
      throw refusal(`Two columns are named “${row.cells[first]}”. Rename one`);
    return first;
  };
  const maxScore = kind === 'template' ? indexOf('maxScore') : -1;
  if (kind === 'template' && maxScore === -1) throw refusal('Add a column named “Max score”');
  return {
    ...row,
    group: indexOf('group'),
    text: indexOf('text'),
    maxScore,
    guidance: indexOf('guidance'),
  };
}
