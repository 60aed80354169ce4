import { Screen } from '@/components/common';

export const AssessmentFormScreen = () => <Screen title="Assessment">{null}</Screen>;
