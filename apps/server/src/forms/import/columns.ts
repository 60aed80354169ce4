import {
  foldText,
  FORM_COLUMNS,
  FORM_WORDS,
  type FormColumn,
  type FormKind,
  LEVEL_COLUMNS,
} from '@sprout/core';

import { isNumbering, markIn, numberIn } from './cells';
import { vocabulary } from '../../files/tables/headings';
import {
  type Column,
  namedFor,
  shareOf,
  type Subject,
  varietyOf,
} from '../../files/tables/subject';

type FormColumnOf = Column<FormColumn>;
type Taken = Map<FormColumnOf, FormColumn>;

const named = vocabulary<FormColumn>({
  group: 'dimension domain section category area 维度 评价维度 领域 类别 一级指标 重点内容',
  subgroup: 'subdimension subdomain subsection subcategory subarea subgroup',
  text: '三级指标 考查要点 考察要点 criterion criteria indicator item question 项目 指标 检查项目 检查内容 评价内容 评价指标 二级指标 关键指标',
  maxScore: 'maxscore maximumscore maxpoint maximumpoint max maximum point outof 分值 满分 最高分',
  guidance: 'guidance whattolookfor description note 说明 观察要点 评分标准 备注',
  critical: 'critical criticalitem 关键项 否决项',
  atHome: 'tryathome athome ideaforhome homeidea 家庭建议 家园共育',
  yesNo: 'yesorno yesno yn yes y pass met passfail 是否 是 no n fail notmet 否',
});

const LEVEL = /^(?:level|水平|等级)?\s*([1-5])(?![.,]?\d)/;
/** These alone may head the numbering, or be anything else. */
const NO = /^(no?|否)\.?$/i;
const DESCRIPTION = /description|说明/i;
/** A column keeps its nature through a few totals and headings. */
const MOST = 0.7;

const holdsNumbering = (column: FormColumnOf): boolean => shareOf(column, isNumbering) >= MOST;
const holdsNumbers = (column: FormColumnOf): boolean =>
  shareOf(column, value => numberIn(value) >= 0) >= MOST;
const holdsWords = (column: FormColumnOf): boolean =>
  varietyOf(column) > 0 && !holdsNumbering(column) && !holdsNumbers(column);

/** Each of its values stands for several of `finer`'s, by being repeated or left empty. */
const isCoarser = (column: FormColumnOf, finer: FormColumnOf): boolean =>
  holdsWords(column) && varietyOf(column) < varietyOf(finer);

/** How often its value changes from one row to the next. A middle level's seldom does. */
const runsOf = ({ values }: FormColumnOf): number =>
  values.filter(Boolean).filter((value, at, filled) => value !== filled[at - 1]).length;

function takeLevels(columns: FormColumnOf[], taken: Taken): void {
  const levels = LEVEL_COLUMNS.flatMap(
    (_, at) =>
      columns.find(column => LEVEL.exec(foldText(column.heading))?.[1] === String(at + 1)) ?? []
  );
  // Under the same headings a paper form has boxes to tick, which describe nothing.
  const described = levels[0]?.values.some((_, row) => levels.every(({ values }) => values[row]));
  if (levels.length === 5 && described)
    levels.forEach((column, at) => taken.set(column, LEVEL_COLUMNS[at]!));
}

function takeScoring(columns: FormColumnOf[], taken: Taken): void {
  const [maxScore] = namedFor(columns, 'maxScore');
  if (maxScore) taken.set(maxScore, 'maxScore');
  const [critical] = namedFor(columns, 'critical');
  if (critical?.values.every(value => markIn(value) !== undefined)) taken.set(critical, 'critical');
  const answers = namedFor(columns, 'yesNo').filter(
    column => varietyOf(column) < 3 || !holdsNumbering(column)
  );
  const yes = answers.find(column => !NO.test(column.heading));
  if (!yes || maxScore) return;
  for (const column of answers.filter(each => columns.indexOf(each) >= columns.indexOf(yes) - 1)) {
    taken.set(column, 'yesNo');
  }
}

/** The column that the headings give as the item: the deepest one that holds more than numbering. */
function namedItem(columns: FormColumnOf[]): FormColumnOf | undefined {
  const all = namedFor(columns, 'text');
  const worded = all.filter(column => !holdsNumbering(column));
  const deepest = worded.reduce<FormColumnOf | undefined>((best, column) => {
    const deeper =
      best &&
      columns.indexOf(column) > columns.indexOf(best) &&
      runsOf(best) <= runsOf(column) * MOST;
    return !best || deeper ? column : best;
  }, undefined);
  const [description] = namedFor(columns, 'guidance');
  if (all.length === 0 || !description || !holdsWords(description)) return deepest;
  if (!deepest) return description;
  // Under "Item, Description" the first is a middle level if each of its values covers several rows.
  const covers = runsOf(deepest) <= runsOf(description) * MOST;
  return covers && DESCRIPTION.test(description.heading) ? description : deepest;
}

/** Takes what the headings say, and fills the gaps from what the columns hold. */
function guess(kind: FormKind, columns: FormColumnOf[]): ReturnType<Subject<FormColumn>['guess']> {
  const taken: Taken = new Map();
  const free = (among: FormColumnOf[]): FormColumnOf[] =>
    among.filter(column => !taken.has(column));
  const take = (role: FormColumn, column: FormColumnOf | undefined): FormColumnOf | undefined => {
    if (column) taken.set(column, role);
    return column;
  };
  if (kind === 'template') takeScoring(columns, taken);
  else takeLevels(columns, taken);
  if (kind === 'framework') take('atHome', namedFor(columns, 'atHome')[0]);

  const namedText = take('text', namedItem(columns));
  const wordiest = free(columns)
    .filter(column => holdsWords(column) && column.named?.role !== 'group')
    .map(column => ({ column, size: varietyOf(column), length: column.values.join('').length }))
    .sort((a, b) => b.size - a.size || b.length - a.length);
  const text = namedText ?? take('text', wordiest[0]?.column);
  const before = columns.slice(0, text && columns.indexOf(text));
  const groups = namedFor(columns, 'group');
  // Of two, such as Area and Category, the one on the left holds the other.
  const namedGroup = take(
    'group',
    before.find(column => groups.includes(column) && holdsWords(column)) ??
      free(groups).find(varietyOf)
  );
  const above = (): FormColumnOf[] =>
    free(before).filter(column => text && isCoarser(column, text));
  const guessedGroup =
    !namedGroup &&
    take('group', above()[0] ?? (namedText ? undefined : free(before).find(holdsWords)));
  const between = free(before.slice(before.findIndex(column => taken.get(column) === 'group') + 1));
  take(
    'subgroup',
    namedFor(columns, 'subgroup')[0] ??
      between.findLast(
        column =>
          holdsWords(column) &&
          (['group', 'text'].includes(column.named?.role ?? '') || above().includes(column))
      )
  );
  take('guidance', free(namedFor(columns, 'guidance'))[0]);
  // On the rows that hold no item, this column may name a group.
  const numbersItems = (column: FormColumnOf): boolean =>
    holdsNumbering({ ...column, values: column.values.filter((_, row) => text?.values[row]) });
  take('number', free(before).findLast(numbersItems));

  const roles = new Set(taken.values());
  const unscored = kind === 'template' && !roles.has('maxScore') && !roles.has('yesNo');
  const guessedMax =
    unscored && take('maxScore', free(columns.slice(before.length)).find(holdsNumbers));
  const doubled = [...taken].some(
    ([column, role]) =>
      role !== 'yesNo' &&
      column.named &&
      columns.some(
        other =>
          other !== column &&
          foldText(other.heading) === foldText(column.heading) &&
          varietyOf(other) > 0 &&
          taken.get(other) !== 'number'
      )
  );
  return {
    roles: columns.map(column => taken.get(column) ?? null),
    sure: Boolean(namedText) && !guessedGroup && !guessedMax && !doubled,
  };
}

export const formSubject = (kind: FormKind): Subject<FormColumn> => ({
  roles: Object.keys(FORM_COLUMNS[kind]) as FormColumn[],
  groupRole: 'group',
  named,
  guess: columns => guess(kind, columns),
  lacks(roles) {
    if (!roles.includes('text'))
      return `Choose the column that holds each ${FORM_WORDS[kind].item}`;
    const levels = LEVEL_COLUMNS.filter(level => roles.includes(level));
    return levels.length % 5 === 0
      ? undefined
      : 'Choose a column for each of the five levels, or for none';
  },
  likenesses: [values => values.group, values => values.text],
});
