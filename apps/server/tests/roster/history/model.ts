// Who should see what, written from the manual. It shares no code with the server.

export interface Child {
  id: string;
  classId: string;
  archived: boolean;
}

export interface Code {
  code: string;
  role: 'teacher' | 'parent';
  classId?: string;
  child?: Child;
  spent?: boolean;
  uselessTo: Set<Person>;
}

interface Membership {
  id: string;
  active: boolean;
  classes: Set<string>;
}

export class Person {
  roles: { teacher?: Membership; parent?: Membership } = {};
  children = new Set<Child>();
  wasLinked = false;

  isIn = (role: Code['role'], classId: string) =>
    !!this.roles[role]?.active && this.roles[role].classes.has(classId);
  isMember = () => Object.values(this.roles).some(role => role.active);
  teaches = (child: Child) => this.isIn('teacher', child.classId);
  sees = (child: Child) => this.teaches(child) || this.children.has(child);
  getsNotices = () =>
    !!this.roles.teacher?.active ||
    (!!this.roles.parent?.active && (!this.wasLinked || this.roles.parent.classes.size > 0));

  /** Leaves a class, unless a child who attends keeps them there, and every class with their last. */
  followChildren(leftClassId?: string) {
    const { classes } = this.roles.parent!;
    classes.delete(leftClassId!);
    if (leftClassId && [...this.children].every(child => child.archived)) classes.clear();
    for (const child of this.children) if (!child.archived) classes.add(child.classId);
  }

  link(child: Child) {
    this.children.add(child);
    this.wasLinked = true;
    this.followChildren();
  }
}

export const classOfCode = (code: Code) => code.child?.classId ?? code.classId;

export class Model {
  codes: Code[] = [];

  constructor(readonly people: Person[]) {}

  works = (code: Code, person: Person) => !code.spent && !code.uselessTo.has(person);

  join(person: Person, code: Code, id: string) {
    code.spent = true;
    if (!person.roles[code.role]?.active) {
      person.roles[code.role] = { id, active: true, classes: new Set() };
      if (code.role === 'parent') person.wasLinked = false;
    }
    if (code.child) person.link(code.child);
    else if (code.classId) person.roles[code.role]!.classes.add(code.classId);
  }

  unlink(person: Person, child: Child) {
    person.children.delete(child);
    person.followChildren(child.classId);
    this.cutOff(person, code => code.child === child);
  }

  place(child: Child, change: Partial<Child>) {
    const before = child.classId;
    Object.assign(child, change);
    for (const person of this.people) if (person.children.has(child)) person.followChildren(before);
  }

  takeOut(person: Person, classId: string) {
    person.roles.teacher!.classes.delete(classId);
    for (const code of this.codes) if (classOfCode(code) === classId) code.uselessTo.add(person);
  }

  remove(person: Person, role: Code['role']) {
    const membership = person.roles[role]!;
    if (role === 'parent') for (const child of person.children) this.unlink(person, child);
    membership.active = false;
    this.cutOff(person, code => role === 'teacher' && membership.classes.has(classOfCode(code)!));
  }

  private cutOff(person: Person, isRevoked: (code: Code) => boolean) {
    for (const code of this.codes) {
      code.uselessTo.add(person);
      code.spent ||= isRevoked(code);
    }
  }
}
