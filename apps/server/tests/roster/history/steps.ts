import { expect } from 'vitest';

import type { Code } from './model';
import type { World } from './world';
import { outcomeOf } from '../../support/vitest';

export type Pick = <T>(items: readonly T[]) => T;
type Actor = World['people'][number];

/** Each does one thing to the server and the same to the model, or answers false if it cannot be done now. */
export function stepsIn(
  world: World,
  pick: Pick
): Record<string, (person: Actor) => Promise<false | void>> {
  const { api, kindergartenId, classIds, children, people, model, know, plant } = world;
  const archivedClasses = new Set<string>();
  const openClass = () => pick(classIds.filter(id => !archivedClasses.has(id)));
  const ownChild = (person: Actor) => pick([...person.children]);
  const roleOf = (person: Actor, active: boolean) =>
    pick((['teacher', 'parent'] as const).filter(role => person.roles[role]?.active === active));
  const unshared: { id: string; author: Actor; childId: string; shared: boolean }[] = [];

  async function invite(): Promise<Code> {
    const { role, classId, child } = pick<Partial<Code>>([
      { role: 'teacher', classId: openClass() },
      { role: 'teacher', classId: openClass() },
      { role: 'parent', classId: pick([openClass(), undefined]) },
      { role: 'parent', child: pick(children) },
      { role: 'parent', child: pick(children) },
    ]);
    const made = await api.createInvite({
      kindergartenId,
      role: role!,
      classId,
      childId: child?.id,
    });
    model.codes.push({ code: made.code, role: role!, classId, child, uselessTo: new Set() });
    return model.codes.at(-1)!;
  }

  async function redeem(person: Actor, code: Code) {
    const works = model.works(code, person);
    const { status, body } = await outcomeOf(person.api.redeemInvite({ code: code.code }));
    expect(status).toBe(works ? 200 : 410);
    if (works) model.join(person, code, body.membership.id);
    // Ten wrong codes in an hour would lock the account.
    else world.advance(360_001);
  }

  return {
    join: async person => redeem(person, await invite()),
    async invite() {
      await invite();
      await invite();
    },
    async useSpareCode(person) {
      const code = pick(model.codes.slice(-4));
      return code ? redeem(person, code) : false;
    },
    async link(person) {
      if (!person.roles.parent?.active) return false;
      const child = pick(children);
      await api.createGuardianship({ childId: child.id, userId: person.id, relation: 'Aunt' });
      person.link(child);
    },
    async unlink(person) {
      const child = ownChild(person);
      if (!child) return false;
      const { items } = await api.listGuardianships({ childId: child.id });
      await api.deleteGuardianship(items.find(link => link.userId === person.id)!);
      model.unlink(person, child);
    },
    async move(person) {
      const [child, classId] = [ownChild(person) ?? pick(children), openClass()];
      if (!classId || classId === child.classId) return false;
      await api.updateChildren({ childIds: [child.id], classId });
      model.place(child, { classId });
    },
    async archiveOrRestoreChild(person) {
      const child = ownChild(person) ?? pick(children);
      await api.updateChild({ id: child.id, archived: !child.archived });
      model.place(child, { archived: !child.archived });
    },
    async archiveOrRestoreClass() {
      const [id] = classIds;
      const archived = !archivedClasses.delete(id);
      await api.updateClass({ id, archived });
      if (archived) archivedClasses.add(id);
    },
    async takeOutOfClass(person) {
      const { id, classes = [] } = person.roles.teacher ?? {};
      const classId = pick([...classes]);
      if (!id || !classId) return false;
      model.takeOut(person, classId);
      await api.updateMembership({ id, classIds: [...classes] });
    },
    async remove(person) {
      const role = roleOf(person, true);
      if (!role) return false;
      await api.updateMembership({ id: person.roles[role]!.id, status: 'removed' });
      model.remove(person, role);
    },
    async restore(person) {
      const role = roleOf(person, false);
      if (!role) return false;
      await api.updateMembership({ id: person.roles[role]!.id, status: 'active' });
      person.roles[role]!.active = true;
    },
    async release() {
      const id = pick(world.reportIds.filter(each => !world.released.has(each)));
      if (!id) return false;
      await api.releaseReports({ reportIds: [id] });
      world.released.add(id);
    },
    async observeAtHome(author) {
      const child = ownChild(author);
      if (!child || child.archived || archivedClasses.has(child.classId)) return false;
      const note = { id: '', author, childId: child.id, shared: false };
      const { id } = await world.observe(author.asParent, child, person =>
        note.shared || person === author ? person.sees(child) : person.teaches(child)
      );
      unshared.push(Object.assign(note, { id }));
    },
    async share() {
      const note = pick(
        unshared.filter(
          ({ author, childId, shared }) =>
            !shared && [...author.children].some(({ id }) => id === childId)
        )
      );
      if (!note) return false;
      await note.author.api.updateObservation({ id: note.id, sharedWithFamily: true });
      note.shared = true;
    },
    async message(guardian) {
      const child = ownChild(guardian);
      const teacher =
        child && pick(people.filter(other => other !== guardian && other.teaches(child)));
      // With both roles for one child, either of the two could be the thread's teacher.
      if (!teacher || child.archived || guardian.teaches(child) || teacher.children.has(child))
        return false;
      const isFor = person =>
        person === teacher
          ? person.teaches(child)
          : person === guardian && person.children.has(child);
      const thread = await guardian.api.createThread({
        childId: child.id,
        participantId: teacher.id,
      });
      know('threads', thread, isFor);
      await plant('messages', isFor, text =>
        guardian.api.createMessage({ threadId: thread.id, text })
      );
    },
  };
}
