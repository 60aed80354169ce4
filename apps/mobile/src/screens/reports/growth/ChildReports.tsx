import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { QueryView } from '@/components/common';
import { EarlierFrameworks } from '@/components/reports/EarlierFrameworks';
import { ListRow, RowGroup, Titled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { type Child, earlierTables, latestReport, trendTable } from '@sprout/core';

import { DomainTrend } from './DomainTrend';
import { LatestReport } from './LatestReport';

interface ChildReportsProps {
  child: Child;
}

export const ChildReports = ({ child }: ChildReportsProps) => {
  const navigation = useNavigation();
  const query = useApiQuery('getChildTrend', { id: child.id });
  const refreshControl = usePullToRefresh(query.refetch);

  return (
    <ScrollView
      refreshControl={refreshControl}
      tabIndex={0}
      contentContainerClassName="gap-3 px-4 pb-6 pt-1"
    >
      <QueryView
        query={{ ...query, data: query.data?.terms }}
        empty={{
          icon: 'leaf-outline',
          title: 'No report yet',
          message: `${child.name}’s first report appears here once a teacher has finished it.`,
        }}
      >
        {trend => {
          const latest = latestReport(trend);
          if (!latest) return null;
          const upTo = trend.slice(0, trend.indexOf(latest) + 1);
          const table = trendTable(upTo, latest.frameworkId);
          const others = trend.filter(each => each !== latest).reverse();
          return (
            <>
              <LatestReport latest={latest} table={table} />
              {table.terms.length > 1 && <DomainTrend table={table} />}
              <EarlierFrameworks
                present={table}
                earlier={earlierTables(upTo, latest.frameworkId)}
              />
              {others.length > 0 && (
                <Titled title="Other reports">
                  <RowGroup>
                    {others.map(({ reportId, term, frameworkName }) => (
                      <ListRow
                        key={reportId}
                        icon="document-text-outline"
                        title={term}
                        subtitle={frameworkName}
                        onPress={() => navigation.navigate('Report', { reportId })}
                      />
                    ))}
                  </RowGroup>
                </Titled>
              )}
            </>
          );
        }}
      </QueryView>
    </ScrollView>
  );
};
