import { Screen } from '@/components/common';

export const AssessmentSummaryScreen = () => <Screen title="Assessment summary">{null}</Screen>;
