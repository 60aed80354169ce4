import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { QueryView } from '@/components/common';
import { Disclosure, Titled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWidths } from '@/hooks/useWidths';
import type { RouteProps } from '@/navigation/types';
import type { Framework } from '@sprout/core';

import { ClassRows } from './ClassRows';
import { ClassTable } from './ClassTable';
import { DomainMeans } from './DomainMeans';
import { ExportButton } from './ExportButton';
import { PlanNext } from './PlanNext';

interface FrameworkSummaryProps {
  framework: Framework;
  term: string;
}

/** The classes on one framework, in the order of their names: none is ranked by its children's scores. */
export const FrameworkSummary = ({ framework, term }: FrameworkSummaryProps) => {
  const navigation = useNavigation<RouteProps<'AssessmentSummary'>['navigation']>();
  const input = { frameworkId: framework.id, term };
  const query = useApiQuery('getAssessmentSummary', input);
  const { laptop } = useWidths();
  const onOpen = (classId: string) => navigation.push('AssessmentSummary', { classId, ...input });

  return (
    <Titled title={framework.name} action={<ExportButton input={input} subject={framework.name} />}>
      <QueryView query={query}>
        {({ classes: all, overall }) => {
          const classes = all.filter(each => each.usesFramework);
          return (
            <>
              {laptop ? (
                <ClassTable {...{ classes, overall, onOpen }} label={framework.name} />
              ) : (
                <ClassRows classes={classes} onOpen={onOpen} />
              )}
              {overall.domainScores.length > 0 && (
                <Disclosure summary="Means and spread of these classes together" className="px-1">
                  <View className="gap-3">
                    <DomainMeans figures={overall} input={input} levels={framework.levels} />
                    <PlanNext spread={overall.spread} />
                  </View>
                </Disclosure>
              )}
            </>
          );
        }}
      </QueryView>
    </Titled>
  );
};
