import { useState } from 'react';

import { QueryView, Screen } from '@/components/common';
import { Badge, Button, InlineMessage, ListRow, RowGroup, Text } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { longDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { currentTerm, hasEnded, lastDayOf, type Term, termOn } from '@sprout/core';

import { TermSheet } from './TermSheet';

const spanText = (terms: Term[], term: Term): string => {
  const lastDay = lastDayOf(terms, term);
  return lastDay
    ? `${longDay(term.startsOn)} – ${longDay(lastDay)}`
    : `From ${longDay(term.startsOn)}`;
};

export const TermsScreen = () => {
  const { kindergartenId } = useMembership();
  const today = useToday();
  const query = useWholeList('listTerms', { kindergartenId });
  const [open, setOpen] = useState<{ term?: Term }>();
  const terms = query.data ?? [];
  const current = termOn(terms, today);
  const last = terms.every(term => hasEnded(terms, term, today)) && currentTerm(terms, today);

  const badge = (term: Term) => {
    if (term.startsOn > today) return <Badge text="Upcoming" />;
    return term === current && <Badge text="Current" tone="action" />;
  };

  return (
    <Screen
      title="Terms"
      onRefresh={query.refetch}
      footer={query.data && <Button title="Add term" icon="add" onPress={() => setOpen({})} />}
    >
      <Text color="muted">
        Children are assessed once a term, and charts follow the order of the start dates.
      </Text>
      {last && <InlineMessage tone="mid" text={`${last.name} has ended. Add the next term.`} />}
      <QueryView
        query={query}
        empty={{ icon: 'calendar-outline', title: 'No terms yet', message: 'Add the current one.' }}
      >
        {() => (
          <RowGroup>
            {[...terms].reverse().map(term => (
              <ListRow
                key={term.id}
                title={term.name}
                subtitle={dotted(
                  spanText(terms, term),
                  term.assessmentsDueOn && `Assessments due by ${longDay(term.assessmentsDueOn)}`
                )}
                trailing={badge(term)}
                onPress={() => setOpen({ term })}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {open && <TermSheet term={open.term} terms={terms} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
};
