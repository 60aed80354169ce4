interface ChildAssessmentsProps {
  childId: string;
}

export const ChildAssessments = (_props: ChildAssessmentsProps) => null;
