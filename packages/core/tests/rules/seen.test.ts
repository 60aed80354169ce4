import { describe, expect, it } from 'vitest';

import { mergeFields } from '../../src/rules/record-fields';
import { refuseUnseen, seenOf } from '../../src/rules/seen';

const gate = { itemId: 'gate', value: 4, note: 'Stiff', photoUrls: ['/a', '/b'] };
const exit = { itemId: 'exit', value: 2 };
const record = { status: 'draft' as const, reopenings: 0, scores: [gate, exit], strengths: 'Calm' };
const seen = seenOf(record);

describe('the state that a Submit names', () => {
  it.each([
    ['lines and photos in another order', { scores: [exit, { ...gate, photoUrls: ['/b', '/a'] }] }],
    ['blank fields spelt out', { nextStep: '', completedOn: null }],
    ['the same content, submitted', { status: 'submitted' as const, completedOn: '2027-01-05' }],
  ])('holds with %s', (_what, change) => {
    expect(() => refuseUnseen(seen, { ...record, ...change })).not.toThrow();
  });

  it.each([
    ['a score', { scores: [gate, { ...exit, value: 3 }] }],
    ['a note', { scores: [{ ...gate, note: 'Stiff.' }, exit] }],
    ['a photo', { scores: [{ ...gate, photoUrls: ['/a'] }, exit] }],
    ['a field', { strengths: 'Calm room' }],
    ['a field, and submitted', { strengths: '', status: 'submitted' as const }],
  ])('is refused once somebody has changed %s', (_what, change) => {
    expect(() => refuseUnseen(seen, { ...record, ...change })).toThrow('Somebody changed this');
  });

  it('is refused after a reopening, though the content is the same', () => {
    expect(() => refuseUnseen(seen, { ...record, reopenings: 1 })).toThrow('reopened');
  });

  it('covers the day of a correction', () => {
    const correction = { ...record, reopenings: 1, completedOn: '2027-01-05' };
    const moved = { ...correction, completedOn: '2027-01-04' };
    expect(() => refuseUnseen(seenOf(correction), moved)).toThrow('Somebody changed this');
  });
});

describe('a record’s own fields', () => {
  it('merge one by one, and a clash keeps what is stored', () => {
    const { fields, conflicts } = mergeFields(
      { comment: 'Theirs', momentIds: ['a'], strengthIds: ['x'] },
      {
        comment: 'Mine',
        commentWas: null,
        momentIds: ['a', 'b'],
        momentIdsWas: ['a'],
        strengthIds: null,
      }
    );
    expect(fields).toMatchObject({ comment: 'Theirs', momentIds: ['a', 'b'], strengthIds: null });
    expect(conflicts).toEqual([
      { field: 'comment', reason: 'changed', stored: 'Theirs', sent: 'Mine' },
    ]);
  });
});
