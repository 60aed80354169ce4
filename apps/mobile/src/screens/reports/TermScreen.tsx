import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryView, Screen } from '@/components/common';
import { TermPicker } from '@/components/reports/TermPicker';
import { ChipRow } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRoundTerm } from '@/hooks/useRoundTerm';
import type { RouteProps } from '@/navigation/types';
import { refreshQueries } from '@/services/sync/query-client';
import { useMembership } from '@/store/session';
import { type ClassProgress, outdatedBy, type Term } from '@sprout/core';

interface TermScreenProps {
  title: string;
  chosenTerm: string | undefined;
  wide?: boolean;
  children: (term: Term, classes: ClassProgress[]) => ReactNode;
  /** Shown below, whatever the term holds. */
  outro?: ReactNode;
}

/** The frame of a screen about all the user's classes in one term. */
export const TermScreen = ({ title, chosenTerm, wide, children, outro }: TermScreenProps) => {
  const navigation = useNavigation<RouteProps<'Reports'>['navigation']>();
  const { kindergartenId } = useMembership();
  const { query: terms, term } = useRoundTerm(chosenTerm);
  const progress = useApiQuery('getTermProgress', term ? { kindergartenId, term: term.id } : null);

  return (
    <Screen
      title={title}
      wide={wide}
      onRefresh={() => refreshQueries(outdatedBy('submitAssessment'))}
      toolbar={
        term && (
          <ChipRow>
            <TermPicker
              terms={terms.data ?? []}
              term={term}
              onChange={id => navigation.setParams({ term: id })}
            />
          </ChipRow>
        )
      }
    >
      {term ? (
        <QueryView
          query={{ ...progress, data: progress.data?.classes }}
          empty={{
            icon: 'people-outline',
            title: 'No classes yet',
            message: 'This fills in as classes are added and their children assessed.',
          }}
        >
          {classes => children(term, classes)}
        </QueryView>
      ) : (
        <QueryView
          query={terms}
          empty={{
            icon: 'calendar-outline',
            title: 'No term yet',
            message: 'Each assessment belongs to a term.',
          }}
        >
          {() => null}
        </QueryView>
      )}
      {outro}
    </Screen>
  );
};
