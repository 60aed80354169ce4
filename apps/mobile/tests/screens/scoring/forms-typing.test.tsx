import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { DraftText } from '@/screens/scoring/form/DraftText';
import { ScoreNumber } from '@/screens/scoring/score/ScoreNumber';
import { oneQuery } from '@/services/sync/cache/queries';
import { viewOf } from '@/services/sync/draft-views';
import { editEntry, submitDraft } from '@/services/sync/drafts';
import { queryClient } from '@/services/sync/query-client';
import { draftKey } from '@/services/sync/queue/draft';
import { runningQueue } from '@/services/sync/running-queue';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { LIMITS } from '@sprout/core';

import { teachersPhone } from '../../services/sync/phone';

type Kind = 'comment' | 'note';

/** The real text field over the real queue and server, with a colleague on the same text. */
async function openField(kind: Kind) {
  const phone = await teachersPhone();
  const { target, principal } = phone;
  const { id } = await principal.api.createAssessment(phone.place);
  const lineId = kind === 'note' ? 'a' : undefined;
  render(<DraftText target={target} field={kind} lineId={lineId} label="Text" hint="" />);
  const field = () => screen.getByLabelText('Text');
  const online = () => !useConnection.getState().offline;

  const desk = {
    phone,
    text: (): string => field().props.value,
    type: (keys: string) => act(async () => fireEvent.changeText(field(), desk.text() + keys)),
    leave: () => act(async () => fireEvent(field(), 'blur')),
    choice: (name: string) => screen.queryByRole('button', { name: `${name}: Text` }),
    async stored() {
      const { comment, scores } = await principal.api.getAssessment({ id });
      return kind === 'comment' ? comment : (scores[0]?.note ?? '');
    },
    colleagueWrites: (text: string) =>
      principal.api.updateAssessment(
        kind === 'comment'
          ? { id, comment: text }
          : { id, scores: [{ indicatorId: 'a', note: text }] }
      ),
    async reload() {
      const list = oneQuery(useSession.getState(), 'getClassSheet', phone.sheetInput);
      if (online()) await act(() => queryClient.query({ ...list, staleTime: 0 }));
    },
    async sync() {
      act(() => runningQueue().sender.hurry(draftKey(target)));
      await waitFor(() => expect(viewOf(target).status.save).not.toBe('saving'), { interval: 1 });
    },
    toggleSignal: () => act(async () => (online() ? phone.loseSignal() : phone.regainSignal())),
  };
  await desk.reload();
  return desk;
}

describe.each<Kind>(['comment', 'note'])('a %s', kind => {
  test('typed with no signal stays when it returns mid-sentence, and both are offered', async () => {
    const desk = await openField(kind);
    await desk.toggleSignal();
    await desk.type('She shares');
    await desk.colleagueWrites('Theirs.');
    await desk.toggleSignal();
    await waitFor(() => expect(desk.choice('Use mine')).toBeTruthy());
    await desk.type(' her toys.');
    await desk.sync();

    expect([desk.text(), await desk.stored()]).toEqual(['She shares her toys.', 'Theirs.']);
    await act(async () => fireEvent.press(desk.choice('Use mine')));
    await desk.sync();
    expect(await desk.stored()).toBe('She shares her toys.');
  });

  test('is never changed under the hand, nor replaces a text unseen, in a random day', async () => {
    const desk = await openField(kind);
    const deeds = [
      'key',
      'key',
      'key',
      'leave',
      'colleague',
      'reload',
      'sync',
      'signal',
      'mine',
      'theirs',
    ];
    const seen = new Set(['']);
    const own = new Set<string>();
    const happened = new Set<string>();
    let [stored, inHand] = ['', null as string | null];

    for (const [step, deed] of fc
      .sample(fc.constantFrom(...deeds), { seed: 7, numRuns: 250 })
      .entries()) {
      const button = desk.choice(deed === 'mine' ? 'Use mine' : 'Keep theirs');
      if (deed === 'key') {
        if (inHand === null) seen.add(desk.text());
        await desk.type(` ${step}`);
        own.add((inHand = desk.text()));
      } else if (deed === 'leave') {
        await desk.leave();
        inHand = null;
      } else if (deed === 'signal') await desk.toggleSignal();
      else if (deed === 'reload') await desk.reload();
      else if (deed === 'mine' || deed === 'theirs') {
        if (!button) continue;
        seen.add(viewOf(desk.phone.target).draft.conflicts[0].stored as string);
        await act(async () => fireEvent.press(button));
        happened.add(deed);
        inHand = null;
      }
      if (deed === 'key' || useConnection.getState().offline) continue;
      await desk.sync();

      const now = await desk.stored();
      if (now !== stored)
        expect([step, own.has(now), seen.has(stored) || own.has(stored)]).toEqual([
          step,
          true,
          true,
        ]);
      stored = now;
      if (deed === 'colleague') await desk.colleagueWrites((stored = `Theirs ${step}.`));
      if (inHand !== null) expect([step, desk.text()]).toEqual([step, inHand]);
    }
    expect([...happened].sort()).toEqual(['mine', 'theirs']);
  });
});

test('a comment over the limit is kept, and holds back Submit until it is shortened', async () => {
  const { phone, type, sync, text, stored } = await openField('comment');
  act(() => ['a', 'b'].forEach(line => editEntry(phone.target, line, { mark: 4 })));
  await type('Earlier.');
  await sync();
  await type('x'.repeat(LIMITS.note));
  await sync();

  expect(await screen.findByText('At most 10,000 characters')).toBeOnTheScreen();
  expect(submitDraft(phone.target)).toBe(false);
  expect([text().length, await stored()]).toEqual([LIMITS.note + 8, 'Earlier.']);

  await act(async () => fireEvent.changeText(screen.getByLabelText('Text'), 'Later.'));
  act(() => void submitDraft(phone.target));
  await sync();
  expect(await phone.assessment()).toMatchObject({ status: 'submitted', comment: 'Later.' });
});

test('a typed score is not spliced with a colleague’s that arrives between two digits', async () => {
  const { principal, kindergartenId, classId } = await teachersPhone();
  const { api } = principal;
  const { id: templateId } = await api.createQualityTemplate({
    kindergartenId,
    name: 'Weekly',
    kind: 'selfcheck',
    dimensions: [{ name: 'Room', items: [{ id: 'toys', text: 'Toys', maxScore: 100 }] }],
  });
  const { id } = await api.createQualityRecord({
    templateId,
    classId,
    scores: [{ itemId: 'toys', value: 7 }],
  });
  const target = {
    kind: 'quality',
    recordId: id,
    templateId,
    classId,
    version: 1,
    label: '',
  } as const;
  render(
    <ScoreNumber target={target} lineId="toys" label="Toys" min={0} max={100} disabled={false} />
  );
  const field = () => screen.getByLabelText('Toys');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await api.updateQualityRecord({ id, scores: [{ itemId: 'toys', value: 8 }] });

  await act(async () => fireEvent.changeText(field(), '1'));
  await waitFor(() => expect(viewOf(target).status.save).toBe('attention'));
  await act(async () => fireEvent.changeText(field(), field().props.value + '5'));

  expect(field().props.value).toBe('15');
  expect(viewOf(target).draft.conflicts).toMatchObject([{ stored: 8, sent: 15 }]);
});
