interface ChildObservationsProps {
  childId: string;
}

export const ChildObservations = (_props: ChildObservationsProps) => null;
