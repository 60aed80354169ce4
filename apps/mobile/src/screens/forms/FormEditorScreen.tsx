import { Screen } from '@/components/common';

export const FormEditorScreen = () => <Screen title="Editor">{null}</Screen>;
