import { nameKey, ROSTER_COLUMNS, type RosterColumn } from '@sprout/core';

import { looksLikeDate } from './dates';
import { sexIn } from './words';
import { vocabulary } from '../../files/tables/headings';
import {
  type Column,
  namedFor,
  shareOf,
  type Subject,
  varietyOf,
} from '../../files/tables/subject';

type RosterColumnOf = Column<RosterColumn>;

const ROLES = Object.keys(ROSTER_COLUMNS) as RosterColumn[];

const owned = (words: string): string =>
  ['child', 'pupil', 'student']
    .flatMap(whose => words.split(' ').flatMap(word => [whose + word, `${whose}s${word}`]))
    .join(' ');

const named = vocabulary<RosterColumn>({
  name: `${owned('name fullname')} nameofchild 幼儿姓名 学生姓名 儿童姓名 孩子姓名 宝宝姓名 fullname name 姓名 名字 child children pupil student 幼儿`,
  firstName: `${owned('firstname')} firstname givenname forename first 名`,
  lastName: `${owned('lastname surname')} lastname surname familyname last 姓`,
  birthDate: `${owned('dob dateofbirth')} birthdate dateofbirth dob birthday born 出生日期 出生年月日 出生年月 生日`,
  sex: 'sex gender mf boygirl 性别',
  className: 'class classname classroom room group 班级 班级名称 所在班级 班别 班',
});

/** A column keeps its nature through a few mistakes. */
const MOST = 0.6;

const holdsWords = (column: RosterColumnOf): boolean =>
  shareOf(column, value => /^\D+$/.test(value)) >= MOST;

/** What a column that no heading explains may be, by what it holds. */
const SIGNS: [RosterColumn, (column: RosterColumnOf) => boolean][] = [
  ['birthDate', column => shareOf(column, looksLikeDate) >= MOST],
  ['sex', column => shareOf(column, sexIn) >= MOST],
  ['name', column => holdsWords(column) && varietyOf(column) >= column.values.length * MOST],
  ['className', column => varietyOf(column) > 0 && varietyOf(column) < column.values.length * MOST],
];

function lacks(roles: (RosterColumn | null)[]): string | undefined {
  if (!roles.includes('name') && !roles.includes('firstName'))
    return 'Choose the column that holds the children’s names';
  return roles.includes('birthDate') ? undefined : 'Choose the column that holds the birth dates';
}

/** Beside a surname, "Name" is the first name, unless it already holds the surname. */
const isFirstName = (name: RosterColumnOf, surname: RosterColumnOf): boolean =>
  name.values.filter((value, row) => nameKey(value).includes(nameKey(surname.values[row] ?? '')))
    .length <
  name.values.length * MOST;

function guess(columns: RosterColumnOf[]): ReturnType<Subject<RosterColumn>['guess']> {
  const taken = new Map<RosterColumn, RosterColumnOf>();
  let doubled = false;
  for (const role of ROLES) {
    // "Student" may head a pupil's number.
    const [first, second] = namedFor(columns, role).filter(
      column => role !== 'name' || shareOf(column, value => /^\d+$/.test(value)) < MOST
    );
    if (first) taken.set(role, first);
    doubled ||= second !== undefined && second.named?.rank === first?.named?.rank;
  }
  const [name, firstName, lastName] = [
    taken.get('name'),
    taken.get('firstName'),
    taken.get('lastName'),
  ];
  if (name && lastName && !firstName && isFirstName(name, lastName)) {
    taken.set('firstName', name).delete('name');
  } else if (name) {
    taken.delete('firstName');
    taken.delete('lastName');
  }

  const roleOf = (column: RosterColumnOf): RosterColumn | null =>
    [...taken].find(([, own]) => own === column)?.[0] ?? null;
  const told = !lacks([...taken.keys()]);
  for (const [role, fits] of told ? [] : SIGNS) {
    const column = columns.find(each => !roleOf(each) && fits(each));
    if (column && !taken.has(role) && !(role === 'name' && taken.has('firstName')))
      taken.set(role, column);
  }
  return { roles: columns.map(roleOf), sure: told && !doubled };
}

export const rosterSubject: Subject<RosterColumn> = {
  roles: ROLES,
  groupRole: 'className',
  named,
  guess,
  lacks,
  likenesses: [
    ({ name, firstName, lastName, birthDate }) =>
      birthDate && [name, firstName, lastName, birthDate].join(''),
  ],
  exactDates: true,
};
