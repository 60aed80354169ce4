interface ChildBooksProps {
  childId: string;
}

export const ChildBooks = (_props: ChildBooksProps) => null;
