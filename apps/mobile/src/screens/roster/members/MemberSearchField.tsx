import { Field } from '@/components/ui';

interface MemberSearchFieldProps {
  search: { text: string; setText: (text: string) => void };
}

export const MemberSearchField = ({ search }: MemberSearchFieldProps) => (
  <Field
    label="Search members"
    hideLabel
    icon="search"
    placeholder="Name, number, e-mail or child"
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    value={search.text}
    onChangeText={search.setText}
  />
);
