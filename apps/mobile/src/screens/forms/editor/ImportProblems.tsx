import { Card, InlineMessage, Text } from '@/components/ui';
import { failureText } from '@/utils/failure';
import { countOf } from '@/utils/wording';
import type { ApiError } from '@sprout/core';

interface ImportProblemsProps {
  error: ApiError;
}

const EXPLAINED = 100;

export const ImportProblems = ({ error }: ImportProblemsProps) => {
  const { lines = [], problems = [] } = error.details ?? {};
  if (problems.length === 0) return <InlineMessage text={failureText(error)} />;
  const further = [...new Set(problems.slice(EXPLAINED).map(problem => problem.line))];

  return (
    <>
      <InlineMessage
        text={`Nothing was imported. Fix ${countOf(lines.length, 'line')} and choose the file again.`}
      />
      <Card>
        {problems.slice(0, EXPLAINED).map(({ line, message }, index) => (
          <Text key={index}>
            <Text variant="strong">Line {line}</Text> {message}.
          </Text>
        ))}
        {further.length > 0 && <Text>Also check lines {further.join(', ')}.</Text>}
      </Card>
    </>
  );
};
