import {
  foldText,
  FORM_COLUMNS,
  FORM_WORDS,
  type FormColumn,
  type FormKind,
  LEVEL_COLUMNS,
} from '@sprout/core';

import { markIn } from './cells';
import {
  covers,
  holdsNumbering,
  holdsNumbers,
  holdsWords,
  mayGroup,
  numbers,
  wordiest,
} from './signs';
import { mayBeLabel } from './totals';
import { vocabulary } from '../../files/tables/headings';
import { type Column, namedFor, type Subject, varietyOf } from '../../files/tables/subject';

type FormColumnOf = Column<FormColumn>;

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

/** The columns of a table, as they are given their roles one after another. */
class Casting {
  readonly roles = new Map<FormColumnOf, FormColumn>();

  constructor(readonly columns: FormColumnOf[]) {}

  take(role: FormColumn, column: FormColumnOf | undefined): FormColumnOf | undefined {
    if (column) this.roles.set(column, role);
    return column;
  }

  /** Those without a role yet, between two columns if these are given. */
  free({ after, before }: { after?: FormColumnOf; before?: FormColumnOf } = {}): FormColumnOf[] {
    const { columns } = this;
    return columns
      .slice(after && columns.indexOf(after) + 1, before && columns.indexOf(before))
      .filter(column => !this.roles.has(column));
  }

  named(role: FormColumn): FormColumnOf[] {
    return namedFor(this.free(), role);
  }
}

function castRubric(cast: Casting, itemIsNamed: boolean): void {
  cast.take('atHome', cast.named('atHome')[0]);
  const numbered = LEVEL_COLUMNS.flatMap(
    (_, at) =>
      cast.columns.find(column => LEVEL.exec(foldText(column.heading))?.[1] === String(at + 1)) ??
      []
  );
  // Under unknown headings, the last five of many columns that all hold words are a rubric's.
  const worded = itemIsNamed ? [] : cast.free().filter(holdsWords);
  const levels = numbered.length < 5 && worded.length > 5 ? worded.slice(-5) : numbered;
  // Under the same headings a paper form has boxes to tick, which describe nothing.
  const described = levels[0]?.values.some((_, row) => levels.every(({ values }) => values[row]));
  if (levels.length === 5 && described)
    LEVEL_COLUMNS.forEach((role, at) => cast.take(role, levels[at]));
}

/** Answers whether the headings say how an item is scored. */
function castScoring(cast: Casting): boolean {
  const [critical] = cast.named('critical');
  if (critical?.values.every(value => markIn(value) !== undefined)) cast.take('critical', critical);
  if (cast.take('maxScore', cast.named('maxScore')[0])) return true;
  const answers = cast.named('yesNo');
  const yes = answers.find(column => !NO.test(column.heading));
  const first = yes ? cast.columns.indexOf(yes) - 1 : Infinity;
  for (const column of answers.filter(each => cast.columns.indexOf(each) >= first))
    cast.take('yesNo', column);
  return yes !== undefined;
}

/** The column that the headings give as the item: the deepest one that holds more than numbering. */
function namedItem(columns: FormColumnOf[]): FormColumnOf | undefined {
  const all = namedFor(columns, 'text');
  const description = namedFor(columns, 'guidance').find(holdsWords);
  const [surest, ...others] = all.filter(
    column => !holdsNumbering(column) && !(description && numbers(column, description))
  );
  if (!surest) return all.length > 0 ? description : undefined;
  // Under "Item, Description" the first may be a middle level.
  if (description && DESCRIPTION.test(description.heading)) others.push(description);
  return others.reduce(
    (best, column) =>
      columns.indexOf(column) > columns.indexOf(best) && covers(best, column) ? column : best,
    surest
  );
}

/** Gives the item its group and middle level. Answers whether the group had to be guessed. */
function castLevelsAbove(cast: Casting, item: FormColumnOf): boolean {
  const isUnnamedAbove = (column: FormColumnOf): boolean => !column.named && mayGroup(column, item);
  const before = cast.free({ before: item });
  // Of two, such as Area and Category, the one on the left holds the other.
  const namedGroup =
    before.find(column => column.named?.role === 'group' && holdsWords(column)) ??
    cast.named('group').find(varietyOf) ??
    before.find(column => column.named?.role === 'text' && mayGroup(column, item));
  const guessed = before.find(isUnnamedAbove) ?? (item.named ? undefined : before.find(holdsWords));
  const group = cast.take('group', namedGroup ?? guessed);
  const isMiddle = (column: FormColumnOf): boolean =>
    isUnnamedAbove(column) ||
    (holdsWords(column) && ['group', 'text'].includes(column.named?.role ?? ''));
  cast.take(
    'subgroup',
    cast.named('subgroup')[0] ?? cast.free({ after: group, before: item }).findLast(isMiddle)
  );
  return group !== namedGroup;
}

/** Another column that holds something has the same heading as one that was taken by its name. */
const hasDouble = ({ columns, roles }: Casting): boolean =>
  [...roles].some(
    ([column, role]) =>
      column.named &&
      !['yesNo', 'number'].includes(role) &&
      columns.some(
        other =>
          other !== column &&
          foldText(other.heading) === foldText(column.heading) &&
          varietyOf(other) > 0 &&
          roles.get(other) !== 'number'
      )
  );

/** Takes what the headings say, and fills the gaps from what the columns hold. */
function guess(kind: FormKind, columns: FormColumnOf[]): ReturnType<Subject<FormColumn>['guess']> {
  const cast = new Casting(columns);
  const namedText = cast.take('text', namedItem(columns));
  if (kind === 'framework') castRubric(cast, namedText !== undefined);
  const scored = kind === 'framework' || castScoring(cast);
  const item =
    namedText ??
    cast.take('text', wordiest(cast.free().filter(column => column.named?.role !== 'group')));
  const numbering = item && cast.free({ before: item }).filter(column => numbers(column, item));
  cast.take(
    'number',
    numbering?.findLast(column => column.named?.role !== 'group')
  );
  const guessedGroup = item && castLevelsAbove(cast, item);
  cast.take('guidance', cast.named('guidance')[0]);
  const guessedMax =
    !scored && cast.take('maxScore', cast.free({ after: item }).find(holdsNumbers));
  return {
    roles: columns.map(column => cast.roles.get(column) ?? null),
    sure: namedText !== undefined && !guessedGroup && !guessedMax && !hasDouble(cast),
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
  // Every sheet may end in a total.
  likenesses: (['group', 'text'] as const).map(
    role => values => (mayBeLabel(values[role] ?? '') ? undefined : values[role])
  ),
});
