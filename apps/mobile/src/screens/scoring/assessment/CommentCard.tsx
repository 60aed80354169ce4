import { Button, Card, Text } from '@/components/ui';
import { useField } from '@/hooks/useDraft';
import type { DraftTarget } from '@/services/sync/queue/draft';

interface CommentCardProps {
  target: DraftTarget;
  locked: boolean;
  onEdit: () => void;
}

export const CommentCard = ({ target, locked, onEdit }: CommentCardProps) => {
  const comment = useField(target, 'comment');
  if (locked && !comment) return null;

  return (
    <Card title="Comment for the family">
      <Text color={comment ? 'ink' : 'muted'}>
        {comment || 'A few sentences on what you have seen this term, and what comes next.'}
      </Text>
      {!locked && (
        <Button
          title={comment ? 'Edit and preview' : 'Write and preview'}
          icon="create-outline"
          variant="plain"
          compact
          className="-mb-2 -ml-1 -mt-1 self-start"
          onPress={onEdit}
        />
      )}
    </Card>
  );
};
