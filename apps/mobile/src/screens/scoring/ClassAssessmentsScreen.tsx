import { Screen } from '@/components/common';

export const ClassAssessmentsScreen = () => <Screen title="Assessments">{null}</Screen>;
