import type { FeatureRoutes } from '@/navigation/types';

export interface RosterParams {
  Children: { classId?: string } | undefined;
  Classes: undefined;
  ClassDetail: { classId: string };
  Members: undefined;
  ChildDetail: { childId: string; tab?: 'observations' | 'assessments' | 'books' | 'guardians' };
  ChildEditor: { classId?: string; childId?: string } | undefined;
}

export const rosterRoutes: FeatureRoutes<RosterParams> = {
  Children: {
    path: 'children',
    title: 'Children',
    load: async () => (await import('./ChildrenScreen')).ChildrenScreen,
  },
  Classes: {
    path: 'classes',
    title: 'Classes',
    needs: 'class.manage',
    load: async () => (await import('./ClassesScreen')).ClassesScreen,
  },
  ClassDetail: {
    path: 'classes/:classId',
    title: 'Class',
    needs: 'class.manage',
    load: async () => (await import('./ClassDetailScreen')).ClassDetailScreen,
  },
  Members: {
    path: 'members',
    title: 'Members',
    needs: 'member.manage',
    load: async () => (await import('./MembersScreen')).MembersScreen,
  },
  ChildDetail: {
    path: 'children/:childId',
    title: 'Child',
    load: async () => (await import('./ChildDetailScreen')).ChildDetailScreen,
  },
  ChildEditor: {
    path: 'child-editor',
    title: 'Child',
    needs: 'child.write',
    load: async () => (await import('./ChildEditorScreen')).ChildEditorScreen,
  },
};
