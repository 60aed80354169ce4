import { Card, InlineMessage, Text } from '@/components/ui';
import { failureText } from '@/utils/failure';
import { countOf } from '@/utils/wording';
import type { ApiError } from '@sprout/core';

interface ImportProblemsProps {
  error: ApiError;
}

export const ImportProblems = ({ error }: ImportProblemsProps) => {
  const { lines = [], problems = [] } = error.details ?? {};
  if (problems.length === 0) return <InlineMessage text={failureText(error)} />;

  return (
    <>
      <InlineMessage
        text={`Nothing was imported. Fix ${countOf(lines.length, 'line')} and choose the file again.`}
      />
      <Card>
        {problems.map(({ line, message }, index) => (
          <Text key={index}>
            <Text variant="strong">Line {line}</Text> {message}.
          </Text>
        ))}
      </Card>
    </>
  );
};
