import { Screen } from '@/components/common';

export const ChildEditorScreen = () => <Screen title="Child">{null}</Screen>;
