import { foldText } from '@sprout/core';

/** Text without its letter case, its line breaks or the width of its spaces. */
export const searchable = (text: string): string => foldText(text).replace(/\s+/g, ' ').trim();

export const wordsOf = (query: string): string[] => [...new Set(searchable(query).split(' '))];

/** A line each. `bodyText` is searchable already. */
export const searchTextOf = (title: string, bodyText: string, fileName: string | null): string =>
  [searchable(title), bodyText, searchable(fileName ?? '')].join('\n');

export const bodyTextOf = (searchText: string): string => searchText.split('\n')[1] ?? '';
