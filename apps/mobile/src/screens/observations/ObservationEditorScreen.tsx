import { Screen } from '@/components/common';

export const ObservationEditorScreen = () => <Screen title="Observation">{null}</Screen>;
