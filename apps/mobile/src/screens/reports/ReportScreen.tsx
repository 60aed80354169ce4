import { Screen } from '@/components/common';

export const ReportScreen = () => <Screen title="Report">{null}</Screen>;
